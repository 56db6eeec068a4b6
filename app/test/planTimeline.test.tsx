import type {Order} from '@mmt/domain';
import {timelineOf} from '@/screens/orders/timeline';

const stamp = (step: number, minute: number) => {
  const at = `2027-03-01T08:${minute}:00.000Z`;
  return {step, at, receivedAt: at, byUserId: 'Sample Manager'};
};

test('a plan is credited with raising and assigning its order, and its author only with their own', () => {
  const order = {
    source: 'preventive',
    createdAt: stamp(1, 10).at,
    events: [
      {...stamp(1, 10), from: null, to: 'open'},
      {...stamp(2, 10), from: 'open', to: 'assigned'},
      {...stamp(3, 30), from: 'assigned', to: 'cancelled'},
    ],
    activity: [],
  } as unknown as Order;
  expect(timelineOf(order, {nameOf: id => id, money: String}).map(each => each.sentence)).toEqual([
    'Sample Manager cancelled it.',
    'A preventive plan assigned it.',
    'A preventive plan generated this order.',
  ]);
});
