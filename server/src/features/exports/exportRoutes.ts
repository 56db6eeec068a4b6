import {type ExportKind, type FileFormat, wallClock} from '@mmt/domain';
import type {SheetPool} from '@/features/imports/sheetPool';
import {orgOf} from '@/http/access';
import {forManagers} from '@/http/routeOptions';
import type {Api} from '@/http/schemas';
import {downtimeExport} from './downtimeExport';
import type {Exporter} from './exporter';
import {logExport, orderExport, usageExport} from './orderExports';
import {assetExport, partExport, planExport, userExport} from './recordExports';
import {formatQuery, sendSheet, type SheetRow} from './sendSheet';

const EXPORTS: Record<ExportKind, Exporter> = {
  assets: assetExport,
  parts: partExport,
  users: userExport,
  plans: planExport,
  orders: orderExport,
  logs: logExport,
  usages: usageExport,
  downtime: downtimeExport,
};

const PAGE_ROWS = 600;

export async function exportRoutes(
  app: Api,
  {pool, clock}: {pool: SheetPool; clock(): Date},
): Promise<void> {
  for (const [name, {query, page, columns}] of Object.entries(EXPORTS)) {
    app.get(
      `/exports/${name}`,
      forManagers({
        summary: `The ${name} as a file, by their list's filters`,
        querystring: query.safeExtend(formatQuery.shape),
      }),
      (request, reply) => {
        const asker = {actor: request.caller, now: clock().toISOString()};
        const {show} = wallClock(orgOf(request).timeZone);
        const rowOf = (item: unknown): SheetRow =>
          columns.map(({cell, time}) => {
            const value = cell(item);
            return time && value ? show(String(value)) : value;
          });
        return sendSheet(reply, pool, request.query.format as FileFormat, {
          name,
          day: show(asker.now).slice(0, 10),
          columns: columns.map(({heading, time}) => ({heading, time})),
          async page(org, cursor) {
            const found = await page(org, {...request.query, limit: PAGE_ROWS, cursor}, asker);
            return {...found, items: found.items.map(rowOf)};
          },
        });
      },
    );
  }
}
