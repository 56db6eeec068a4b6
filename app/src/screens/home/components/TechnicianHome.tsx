import {
  ACTIVE_STATUSES,
  LIVE_STATUSES,
  type OrderFilter,
  type OrderRow,
  takesWork,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {NoRequests} from '@/components/plant/NoRequests';
import {useMe} from '@/data/sessionHooks';
import {useTimer} from '@/data/timerHooks';
import {ShiftPanel} from '@/screens/calls/ShiftPanel';
import {AnswerButton, answerTo} from './AnswerButton';
import {NextJobHero} from './NextJobHero';
import {ListedSection, useHomeList} from './OrdersSection';
import {SyncPanel} from './SyncPanel';
import {TimerHero} from './TimerHero';
import {useOwnRequests} from './useOwnRequests';

export const CALLS: OrderFilter = {calls: true, sort: 'urgency'};
export const MOST_CALLS = 5;
const OFFERED: OrderFilter = {offered: true, sort: 'urgency'};

export const jobsOf = (userId: string): OrderFilter => ({
  assigneeId: userId,
  status: [...ACTIVE_STATUSES],
  sort: 'urgency',
});

const answerOf = (order: OrderRow): ReactElement => <AnswerButton order={order} />;

export function TechnicianHome(): ReactElement {
  const me = useMe();
  const {timer} = useTimer();
  const seenCalls = useHomeList(CALLS);
  const calls = {...seenCalls, orders: seenCalls.orders.filter(order => answerTo(order, me))};
  const shownCalls = calls.orders.slice(0, MOST_CALLS);
  const jobs = useHomeList(jobsOf(me.id), shownCalls);
  const offered = useHomeList(OFFERED, [...shownCalls, ...jobs.orders], !takesWork(me));
  const requests = useOwnRequests([...shownCalls, ...jobs.orders, ...offered.orders]);
  const anyOffered = offered.orders.length > 0;
  const onlyCalls = shownCalls.length > 0 && jobs.orders.length === 0;
  return (
    <>
      <ListedSection
        title="Calls"
        filter={CALLS}
        list={calls}
        most={MOST_CALLS}
        footerOf={answerOf}
      />
      <ShiftPanel />
      {timer ? (
        <TimerHero timer={timer} />
      ) : (
        !onlyCalls && <NextJobHero jobs={jobs} anyOffered={anyOffered} />
      )}
      <SyncPanel />
      <ListedSection
        title="My jobs"
        filter={jobsOf(me.id)}
        list={jobs}
        most={10}
        empty={!onlyCalls && !anyOffered && <NoRequests />}
      />
      <ListedSection
        title="On offer"
        filter={OFFERED}
        list={offered}
        most={5}
        footerOf={answerOf}
      />
      <ListedSection
        title="My requests"
        filter={{requesterId: me.id, status: [...LIVE_STATUSES]}}
        list={requests}
        most={3}
      />
    </>
  );
}
