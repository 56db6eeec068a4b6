import {once} from 'node:events';
import type {LiveMessage as PlainMessage, Packed, SyncMessage} from '@mmt/domain';
import WebSocket from 'ws';
import {eventually} from './serverProcess';

type LiveMessage = PlainMessage | SyncMessage<Packed>;

type OfType<Type> = Extract<LiveMessage, {type: Type}>;

export interface LiveListener {
  messages: LiveMessage[];
  /** The first message of a type that fits, whether it has come already or is yet to. */
  heard<Type extends LiveMessage['type']>(
    type: Type,
    fits?: (message: OfType<Type>) => boolean,
  ): Promise<OfType<Type>>;
  /** The close code, once the socket has closed. */
  closed: Promise<number>;
  close(): void;
}

/** Connects to /live, and resolves once the server has said "ready" or hung up. */
export async function listenLive({
  url,
  token,
  sync,
}: {
  url: string;
  token?: string;
  /** As the app does, for pages of changes. */
  sync?: boolean;
}): Promise<LiveListener> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages: LiveMessage[] = [];
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({token, sync}));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    messages,
    closed,
    close: () => socket.close(),
    heard: <Type extends LiveMessage['type']>(
      type: Type,
      fits = (_message: OfType<Type>) => true,
    ) =>
      eventually(`a live "${type}" message`, () =>
        messages.filter((message): message is OfType<Type> => message.type === type).find(fits),
      ) as Promise<OfType<Type>>,
  };
}
