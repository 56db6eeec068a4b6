import type {FastifyBaseLogger} from 'fastify';
import type {Engine} from '@/db/engine';
import type {PushGateway} from '@/db/orgContext';

/** Push with no vendor: a notice goes to its person's open sockets, in whichever process. */
export const socketPush = (engine: Engine, log: FastifyBaseLogger): PushGateway => ({
  post({orgId, userId, position, notice}) {
    log.debug({userId, kind: notice.kind, workOrderId: notice.workOrderId}, 'Push');
    engine
      .announce({kind: 'notice', orgId, userId, position})
      .catch(error => log.error({err: error}, 'A stored notification could not be pushed'));
  },
});
