// Run once for each release, after a build: npx tsx server/test/releases/record.ts
// It keeps a backup of a small plant, and what the API said of it. Neither file changes afterwards.
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {version} from '../../../package.json';
import {createPlant, freshEmail, startServer} from '../../../testing/harness';
import {smallJpeg} from '../support/pictures';

const server = await startServer();
const plant = await createPlant(server, {timeZone: 'Europe/Berlin'});
const {manager, technician, requester, press} = plant;
const order = await plant.orderIn('in_progress', {machineDown: true, description: 'Öl läuft aus'});
const path = `/workorders/${order.id}`;
const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 12.5});
const key = randomUUID();
const log = await technician.post(`${path}/logs`, {minutes: 90}, {'idempotency-key': key});
await technician.post(`${path}/parts`, {partId: part.id, quantity: 2});
await technician.post(`${path}/verify`, {tag: press.tag, method: 'scanned'});
await requester.post(`${path}/comments`, {text: 'It is getting worse.'});
const {body: photo} = await requester.upload(order.id, {kind: 'issue'}, await smallJpeg('red'));
const plan = await manager.post('/plans', {
  assetId: press.id,
  title: 'Yearly service',
  checklist: ['Change the oil'],
  priority: 'low',
  intervalDays: 365,
  nextDueAt: '2190-01-01T00:00:00Z',
  technicianId: technician.id,
});
await manager.post(`/plans/${plan.id}/generate`);
await plant.orderIn('closed', {assetId: plant.otherPress.id});
await manager.post('/invites', {email: freshEmail(), role: 'requester'});
await plant.configure({techniciansTakeWork: true, phone: '555 0100'});
await manager.patch(`/assets/${press.id}`, {notes: 'Oil: HLP 46'});
await technician.post(`/assets/${press.id}/warning`, {text: 'The guard is off'});
await plant.addTablet();
const twin = await plant.raise({title: 'Puddle', machineDown: true}, await plant.addGuest());
await manager.post(`/workorders/${twin.id}/duplicate`, {ofId: order.id});

const year = new Date().getFullYear();
const answers: Record<string, unknown> = {};
for (const read of [
  ...['/me', '/users', '/invites', '/assets', '/parts', '/plans', '/notifications'],
  '/workorders?full=true',
  `/workorders?q=ol&assigneeId=${technician.id}&from=2000-01-01`,
  `/analytics?from=${year - 1}-12-01&to=${year}-12-31`,
]) {
  answers[read] = await manager.get(read);
}
// These figures move with the clock.
const MOVING = /^(downtime|backlog|preventive(Late|NotDueYet))/;
const lasting = (field: string, value: unknown) => (MOVING.test(field) ? undefined : value);
const stem = `server/test/releases/${version}`;
execFileSync(process.execPath, ['dist/server/cli.js', 'backup', `${stem}.tar.gz`], {
  env: {DATA_DIR: server.dataDir},
});
const people = {manager: manager.email, technician: technician.email};
const record = {people, orderId: order.id, photoId: photo.id, key, log, answers};
writeFileSync(`${stem}.json`, JSON.stringify(record, lasting, 2));
await server.stop();
