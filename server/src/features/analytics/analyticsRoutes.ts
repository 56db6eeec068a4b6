import {analyticsQuery, analyticsSchema} from '@mmt/domain';
import {orgOf} from '@/http/access';
import {type Api, MANAGERS} from '@/http/schemas';
import {buildReport} from './report';
import type {ReportThread} from './reportThread';

export async function analyticsRoutes(app: Api, {thread}: {thread?: ReportThread}): Promise<void> {
  app.addHook('onClose', async () => thread?.close());

  app.get(
    '/analytics',
    {
      config: MANAGERS,
      schema: {
        summary: 'Figures for the orders raised in a range',
        querystring: analyticsQuery,
        response: {200: analyticsSchema},
      },
    },
    request =>
      thread?.run({facts: orgOf(request), query: request.query}) ??
      request.read(org => buildReport(org, request.query)),
  );
}
