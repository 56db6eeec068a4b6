// Gives the app a phone's networking on top of Node's: it fails offline and uploads files by URI.
import axios, {AxiosError} from 'axios';
import NodeSocket from 'ws';
import {networkWatchers, phone, readFile} from './hardware';

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = call =>
  phone.online
    ? overHttp(call)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, call));

class PhoneSocket extends NodeSocket {
  constructor(url: string) {
    super(url);
    const dropIfOffline = () => phone.online || this.terminate();
    networkWatchers.add(dropIfOffline);
    this.once('close', () => networkWatchers.delete(dropIfOffline));
    dropIfOffline();
  }
}

type Part = string | {uri: string; type: string; name: string};

class PhoneForm extends FormData {
  override append(field: string, part: unknown) {
    const value = part as Part;
    if (typeof value === 'string') {
      super.append(field, value);
    } else {
      const file = new Blob([new Uint8Array(readFile(value.uri))], {type: value.type});
      super.append(field, file, value.name);
    }
  }
}

Object.assign(globalThis, {WebSocket: PhoneSocket, FormData: PhoneForm});
