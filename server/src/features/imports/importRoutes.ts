import multipart from '@fastify/multipart';
import {
  type Cell,
  type FileLayout,
  IMPORT_LIMITS,
  importChoices,
  importSchema,
  unescapeCell,
  unmet,
  unusable,
} from '@mmt/domain';
import * as z from 'zod';
import type {Backend} from '@/db/orgContext';
import {exportRoutes} from '@/features/exports/exportRoutes';
import {formatQuery, sendSheet} from '@/features/exports/sendSheet';
import {orgOf} from '@/http/access';
import {parseInput} from '@/http/errorHandler';
import {receiveFile} from '@/http/multipart';
import {forManagers} from '@/http/routeOptions';
import {type Api, byId} from '@/http/schemas';
import {importRecord, loadImport, problemsAfter, updateImport} from './importRows';
import {importRunner} from './importRunner';
import {stageImport} from './preview';
import {startSheetPool, withJobFiles} from './sheetPool';

const {megabytes} = IMPORT_LIMITS;
const UPLOAD_LIMITS = {fileSize: megabytes * 2 ** 20, files: 1, fields: 10, fieldSize: 16_384};
const PROBLEMS_A_PAGE = 400;

const applyInput = z.object({skipProblems: z.boolean().optional()});

export async function importRoutes(
  app: Api,
  {backend, script}: {backend: Backend; script: URL},
): Promise<void> {
  const pool = startSheetPool(script);
  const runner = importRunner(backend, app.log);
  app.addHook('onListen', async () => runner.start());
  app.addHook('onClose', () => Promise.all([runner.stop(), pool.close()]));
  await app.register(exportRoutes, {pool, clock: backend.clock});
  await app.register(multipart, {limits: UPLOAD_LIMITS});

  app.post(
    '/imports',
    forManagers(
      {summary: 'Preview a spreadsheet. It changes no record', response: {201: importSchema}},
      {
        describedAs: {
          consumes: ['multipart/form-data'],
          body: importChoices.extend({file: z.file()}),
        },
      },
    ),
    (request, reply) =>
      withJobFiles(async files => {
        const fields = await receiveFile(request, files.input, () =>
          unusable('file', `A file can be at most ${megabytes} MB. Split it into several.`, 413),
        );
        const choices = parseInput(importChoices, fields);
        const facts = orgOf(request);
        const now = backend.clock().toISOString();
        const read = await pool.readRows({...files, choices, timeZone: facts.timeZone, now});
        const {id, ...preview} = await stageImport(backend, facts, request.caller, {
          ...read,
          kind: choices.kind,
          path: files.output,
        });
        runner.tidy(facts.orgId);
        return reply.code(201).commit(async org => {
          await updateImport(org, id, preview);
          return importRecord(org, id);
        });
      }),
  );

  app.post(
    '/imports/:id/apply',
    forManagers({
      summary: 'Start an import, or go on with one that has failed',
      params: byId,
      body: applyInput,
      response: {202: importSchema},
    }),
    async (request, reply) => {
      const {id} = request.params;
      const started = await reply.code(202).commit(async (org, actor) => {
        const {state, counts} = await importRecord(org, id);
        if (state === 'preview' && counts.problem > 0 && !request.body.skipProblems) {
          throw unmet(
            'skipProblems',
            'Some rows have problems. Mend them, or choose to skip them.',
          );
        }
        if (state === 'preview' || state === 'failed') {
          await updateImport(org, id, {state: 'running', userId: actor.id, failure: null});
        }
        return importRecord(org, id);
      });
      runner.apply(orgOf(request).orgId, id);
      return started;
    },
  );

  app.get(
    '/imports/:id',
    forManagers({
      summary: 'An import, with its progress',
      params: byId,
      response: {200: importSchema},
    }),
    async request => {
      const record = await request.read(org => importRecord(org, request.params.id));
      if (record.state === 'running') {
        // The process that began it may be gone.
        runner.apply(orgOf(request).orgId, record.id);
      }
      return record;
    },
  );

  app.get(
    '/imports/:id/problems',
    forManagers({
      summary: 'The rows with problems, as a file to mend and import',
      params: byId,
      querystring: formatQuery,
    }),
    async (request, reply) => {
      const {id, kind, layout, createdAt} = await request.read(org =>
        loadImport(org, request.params.id),
      );
      const {headings}: FileLayout = JSON.parse(layout);
      return sendSheet(reply, pool, request.query.format, {
        name: `${kind}-problems`,
        day: createdAt.slice(0, 10),
        columns: ['Row in the file', 'What to mend', ...headings].map(heading => ({heading})),
        async page(org, cursor = '0') {
          const problems = await problemsAfter(org, id, Number(cursor), PROBLEMS_A_PAGE);
          return {
            nextCursor: problems.at(-1)?.position.toString() ?? null,
            items: problems.map(({position, column, message, cells}) => [
              position,
              `${column}: ${message}`,
              ...(JSON.parse(cells) as Cell[]).map(cell =>
                typeof cell === 'string' ? unescapeCell(cell) : cell,
              ),
            ]),
          };
        },
      });
    },
  );
}
