import {join} from 'node:path';
import Database from 'better-sqlite3';
import type {RunningServer} from './serverProcess';

/** Adds "Machine N", tagged "M-N", straight to the embedded database: the API would take minutes. */
export function addManyAssets(server: RunningServer, orgId: string, count: number): void {
  const db = new Database(join(server.dataDir, 'maintenance.sqlite'));
  const insert = db.prepare(`
    INSERT INTO assets
      (id, orgId, name, tag, tagKey, tagSkeleton, sortKey, words, location, locationKey, status,
       hasActiveOrder, revision, createdAt)
    SELECT @id, orgId, 'Machine ' || @n, 'M-' || @n, 'm-' || @n, 'm-' || @n, format('machine %08d', @n),
      ' machine ' || @n, 'Hall B', 'hall b', 'running', 0, assetRevision + @n, createdAt
    FROM organizations WHERE orgId = @orgId`);
  const advance = db.prepare(
    'UPDATE organizations SET assetRevision = assetRevision + ? WHERE orgId = ?',
  );
  db.transaction(() => {
    for (let n = 1; n <= count; n++) {
      insert.run({id: crypto.randomUUID(), orgId, n: BigInt(n)});
    }
    advance.run(count, orgId);
  }).immediate();
  db.close();
}
