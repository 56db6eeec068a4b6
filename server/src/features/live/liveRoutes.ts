import {LIVE_BEAT_MS, LIVE_SIGNED_OUT, liveHello} from '@mmt/domain';
import type {RawData, WebSocket} from 'ws';
import type {Backend} from '@/db/orgContext';
import {digestOf} from '@/http/sessions';
import {type Api, PUBLIC} from '@/http/schemas';
import {LiveHub} from './hub';

const HELLO_MS = 10_000;

function tokenIn(data: RawData): string | undefined {
  try {
    return liveHello.parse(JSON.parse(data.toString())).token;
  } catch {
    return undefined;
  }
}

export async function liveRoutes(app: Api, {backend}: {backend: Backend}): Promise<void> {
  const hub = new LiveHub(backend, app.log);
  await backend.engine.listen(hub);

  const unanswered = new WeakSet<WebSocket>();
  const beats = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (unanswered.has(socket)) {
        socket.terminate();
      } else {
        unanswered.add(socket);
        socket.ping();
      }
    }
    hub.beat();
  }, LIVE_BEAT_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(beats);
    await hub.settled();
  });

  app.get(
    '/live',
    {
      websocket: true,
      // The token comes in the first message, and nothing is sent before it.
      config: PUBLIC,
      schema: {summary: 'A WebSocket of live updates. Send {"token": "…"} first'},
    },
    socket => {
      const silence = setTimeout(() => socket.terminate(), HELLO_MS);
      socket.on('pong', () => unanswered.delete(socket));
      socket.once('close', () => clearTimeout(silence));
      socket.once('message', data => {
        clearTimeout(silence);
        const token = tokenIn(data);
        if (token) {
          hub.admit(socket, digestOf(token));
        } else {
          socket.close(LIVE_SIGNED_OUT);
        }
      });
    },
  );
}
