import {afterAll, afterEach, beforeEach, vi} from 'vitest';
import {createPlant, startServer} from '../../../../testing/harness';
import {statusChange} from '@/data/statusChange';
import {startFaultyLink} from './faultyLink';
import {SimulatedDevice} from './simulatedDevice';

/** A server for the file, and for each test a new plant and a device with live updates. */
export async function oneDevice() {
  const server = await startServer();
  const scene = {
    server,
    plant: undefined,
    link: undefined,
    device: undefined as SimulatedDevice,
    shown: id => scene.device.orders.find(order => order.id === id),
    onServer: id => scene.plant.manager.get(`/workorders/${id}`),
    submit: (id, ...changes) => scene.device.session.queue.submit(id, ...changes),
    act: (id, action, more?) => scene.submit(id, statusChange(scene.shown(id), action, more)),
    async onlineAs(person) {
      await (await scene.device.start(person)).caughtUp();
    },
    async goOffline() {
      scene.link.choose = () => 'dropRequest';
      await scene.device.session.syncNow();
    },
    async offlineAs(person) {
      await scene.onlineAs(person);
      await scene.goOffline();
    },
    async reconnect() {
      scene.link.choose = () => undefined;
      await scene.device.session.syncNow();
      await scene.device.drained();
      await scene.device.caughtUp();
    },
  };
  beforeEach(async () => {
    scene.plant = await createPlant(server);
    scene.link = await startFaultyLink(server.url);
    scene.device = new SimulatedDevice(scene.link.url, server.url);
  });
  afterEach(async () => {
    vi.useRealTimers();
    await scene.device.kill();
    scene.link.close();
  });
  afterAll(() => server.stop());
  return scene;
}
