import {LIVE_BEAT_MS, LIVE_SIGNED_OUT, liveHello, livePing} from '@mmt/domain';
import type {RawData, WebSocket} from 'ws';
import type {ZodType} from 'zod';
import type {Backend} from '@/db/orgContext';
import {digestOf} from '@/http/sessions';
import type {Api} from '@/http/schemas';
import {BoardSockets} from '@/features/board/BoardSockets';
import {isBoardToken} from '@/features/board/boardTokens';
import {forAnyone} from '@/http/routeOptions';
import {LiveHub} from './hub';

const HELLO_MS = 10_000;

function parsed<T>(schema: ZodType<T>, data: RawData): T | undefined {
  try {
    return schema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

export async function liveRoutes(app: Api, {backend}: {backend: Backend}): Promise<void> {
  const hub = new LiveHub(backend, app.log);
  const boards = new BoardSockets(backend.engine.db);
  await backend.engine.listen({
    hear(signal) {
      hub.hear(signal);
      boards.hear(signal);
    },
    linkChanged: up => hub.linkChanged(up),
  });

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
    boards.beat();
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
      ...forAnyone({summary: 'A WebSocket of live updates. Send {"token": "…"} first'}),
    },
    socket => {
      const silence = setTimeout(() => socket.terminate(), HELLO_MS);
      socket.on('pong', () => unanswered.delete(socket));
      socket.once('close', () => clearTimeout(silence));
      socket.once('message', data => {
        clearTimeout(silence);
        const {token, sync = false} = parsed(liveHello, data) ?? {};
        if (!token) {
          return socket.close(LIVE_SIGNED_OUT);
        }
        if (isBoardToken(token)) {
          return boards.admit(socket, digestOf(token));
        }
        hub.admit(socket, digestOf(token), sync);
        socket.on('message', later => {
          const message = parsed(livePing, later);
          return message && hub.ping(socket, message.ping);
        });
      });
    },
  );
}
