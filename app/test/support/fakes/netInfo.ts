import {networkWatchers, phone} from '../hardware';

export default {
  configure() {},
  addEventListener(listener: (state: object) => void) {
    const tell = () => listener({type: phone.online ? 'wifi' : 'none', isConnected: phone.online});
    networkWatchers.add(tell);
    tell();
    return () => networkWatchers.delete(tell);
  },
};
