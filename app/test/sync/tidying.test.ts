import {afterAll, afterEach, expect, test, vi} from 'vitest';
import {createPlant, startServer} from '../../../testing/harness';
import {ApiClient} from '@/api/ApiClient';
import {draftChanged} from '@/redux/draftsSlice';
import {revokeToken} from '@/sync/revokeToken';
import {sparePhoto} from '@/sync/sparePhotos';
import {JPEG} from './support/changes';
import {startFaultyLink} from './support/faultyLink';
import {SimulatedDevice} from './support/simulatedDevice';

const server = await startServer();
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

test('a photo taken out of a draft is deleted a day later, unless a draft has it again', async () => {
  const {requester} = await createPlant(server);
  const device = await new SimulatedDevice(server.url).start(requester);
  const {store} = device.session;
  const spare = id => sparePhoto(store, device.photos.set(id, JPEG) && id);
  spare('recent');
  vi.setSystemTime(Date.now() - 25 * 3_600_000);
  spare('wanted');
  spare('old');
  vi.useRealTimers();
  store.dispatch(draftChanged('resolve:1', {note: '', minutes: '', photoIds: ['wanted']}));
  await device.session.flush();

  await device.start(requester);
  await expect.poll(() => [...device.photos.keys()]).toEqual(['recent', 'wanted']);
  await device.kill();
});

test('a sign-out without a connection revokes the token once there is one', async () => {
  const {requester} = await createPlant(server);
  const link = await startFaultyLink(server.url);
  let calls = 0;
  link.choose = () => (++calls <= 3 ? 'dropRequest' : undefined);
  await revokeToken(new ApiClient(link.url, requester.token), {firstRetryMs: 5});
  expect((await requester.send('GET', '/me')).status).toBe(401);
  link.close();
});
