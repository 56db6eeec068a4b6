import {notFound, organizationPatch, organizationSchema} from '@mmt/domain';
import {recountAnalytics} from '@/features/analytics/recount';
import {forManagers} from '@/http/routeOptions';
import {type Api, byId} from '@/http/schemas';
import {toOrganization} from './profiles';

export async function organizationRoutes(app: Api): Promise<void> {
  app.patch(
    '/orgs/:id',
    forManagers({
      summary: "Change the organization's name, time zone or settings",
      params: byId,
      body: organizationPatch,
      response: {200: organizationSchema},
    }),
    ({params, body: {name, timeZone, ...chosen}}, reply) =>
      reply.commit(async org => {
        if (params.id !== org.orgId) {
          throw notFound('organization');
        }
        const row = await org.db
          .updateTable('organizations')
          .set({name, timeZone, settings: JSON.stringify({...org.settings, ...chosen})})
          .returningAll()
          .executeTakeFirstOrThrow();
        if (row.timeZone !== org.timeZone) {
          await recountAnalytics(org, org.timeZone, row.timeZone);
        }
        org.signals.push({kind: 'stale', orgId: org.orgId, topic: 'profile'});
        return toOrganization(row);
      }),
  );
}
