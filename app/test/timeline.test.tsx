import type {Order} from '@mmt/domain';
import {timelineOf} from '@/screens/orders/timeline';

const stamp = (step: number, minute: number) => {
  const at = `2027-03-01T08:${minute}:00.000Z`;
  return {step, at, receivedAt: at, byUserId: 'Sample Technician'};
};

test('Start follows its verification and Resolve its logs, whatever two clocks stamped on them', () => {
  const order = {
    source: 'request',
    events: [
      {...stamp(4, 10), from: 'assigned', to: 'in_progress'},
      {...stamp(6, 30), from: 'in_progress', to: 'resolved'},
    ],
    activity: [
      {...stamp(3, 11), detail: {kind: 'verified', method: 'scanned'}},
      {
        ...stamp(5, 31),
        detail: {kind: 'log', to: {technicianId: 'Sample Technician', minutes: 20}},
      },
      {...stamp(7, 20), detail: {kind: 'comment', text: 'Written offline'}},
    ],
  } as unknown as Order;
  const moments = timelineOf(order, {nameOf: id => id, money: String});
  expect(moments.map(({step}) => step).reverse()).toEqual([3, 4, 7, 5, 6]);
});
