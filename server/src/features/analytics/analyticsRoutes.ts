import {
  analyticsQuery,
  analyticsSchema,
  figureQuery,
  figureRowSchema,
  stopQuery,
  stopSchema,
} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import type {Tinypool} from 'tinypool';
import {readCursor} from '@/db/paging';
import {orgOf} from '@/http/access';
import {forManagers} from '@/http/routeOptions';
import {type Api, pageSchema} from '@/http/schemas';
import {rowPlace, stopPlace} from './cursors';
import {type ReportJob, type ReportName, type ReportResult, runReport} from './reportJobs';

interface Options {
  clock(): Date;
  thread?: Tinypool;
}

export async function analyticsRoutes(app: Api, {clock, thread}: Options): Promise<void> {
  app.addHook('onClose', async () => thread?.destroy());

  function run<Name extends ReportName>(
    request: FastifyRequest,
    name: Name,
    query: ReportJob<Name>['query'],
  ): Promise<ReportResult<Name>> {
    const job = {name, query, facts: orgOf(request), now: clock().toISOString()};
    return thread?.run(job) ?? request.read(org => runReport(org, job));
  }

  app.get(
    '/analytics',
    forManagers({
      summary: 'Orders, costs and downtime in a range',
      querystring: analyticsQuery,
      response: {200: analyticsSchema},
    }),
    request => run(request, 'buildReport', request.query),
  );

  app.get(
    '/analytics/stops',
    forManagers({
      summary: 'The stops that lie at least partly in a range, the last to end first',
      querystring: stopQuery,
      response: {200: pageSchema(stopSchema)},
    }),
    request => {
      const {cursor, ...query} = request.query;
      return run(request, 'listStops', {
        ...query,
        after: cursor ? readCursor(cursor, stopPlace) : undefined,
      });
    },
  );

  app.get(
    '/analytics/orders',
    forManagers({
      summary: 'What a figure is counted from, newest first',
      querystring: figureQuery,
      response: {200: pageSchema(figureRowSchema)},
    }),
    request => {
      const {cursor, ...query} = request.query;
      return run(request, 'listFigureRows', {
        ...query,
        after: cursor ? readCursor(cursor, rowPlace) : undefined,
      });
    },
  );
}
