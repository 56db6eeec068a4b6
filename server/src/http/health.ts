import * as z from 'zod';
import type {Engine} from '@/db/engine';
import {isDamage} from './errorHandler';
import {forAnyone} from './routeOptions';
import type {Api} from './schemas';

const healthSchema = z.object({status: z.literal('ok')});

/** Register it before the other routes, whose failures it watches. Damage does not heal. */
export function healthRoute(app: Api, engine: Engine): void {
  let damage: Error | undefined;
  app.addHook('onError', async (_request, _reply, error) => {
    damage ??= isDamage(error) ? error : undefined;
  });

  app.get(
    '/health',
    forAnyone({
      summary: 'Answers when the database does, and no call has found it damaged',
      response: {200: healthSchema},
    }),
    async () => {
      if (damage) {
        throw damage;
      }
      await engine.db.selectFrom('schemaVersions').select('version').execute();
      return {status: 'ok' as const};
    },
  );
}
