import {join} from 'node:path';
import {locationKey, searchKey} from '@mmt/domain';
import Database from 'better-sqlite3';
import type {RunningServer} from './serverProcess';

const LOCATION = 'Hall B';

/** Adds "Machine N", tagged "M-N", straight to the embedded database, which is far quicker than the API. */
export function addManyAssets(server: RunningServer, orgId: string, count: number): void {
  const db = new Database(join(server.dataDir, 'maintenance.sqlite'));
  const log = db.prepare(`
    INSERT INTO changeLog (orgId, kind, id, lostBy, revision)
    SELECT @orgId, 'assets', @id, '', coalesce(max(revision), 0) + 1
    FROM changeLog WHERE orgId = @orgId AND kind = 'assets' RETURNING revision`);
  const insert = db.prepare(`
    INSERT INTO assets (id, orgId, name, tag, tagKey, tagSkeleton, sortKey, words, location,
      locationKey, status, hasActiveOrder, revision, createdAt)
    SELECT @id, orgId, 'Machine ' || @n, 'M-' || @n, 'm-' || @n, 'm-' || @n, format('machine %08d', @n),
      @words, '${LOCATION}', '${locationKey(LOCATION)}', 'running', 0, @revision, createdAt
    FROM organizations WHERE orgId = @orgId`);
  db.transaction(() => {
    for (let n = 1; n <= count; n++) {
      const id = crypto.randomUUID();
      const revision = log.pluck().get({orgId, id});
      insert.run({id, orgId, n: BigInt(n), words: searchKey(`Machine ${n}`), revision});
    }
  }).immediate();
  db.close();
}
