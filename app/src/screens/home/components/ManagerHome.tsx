import type {OrderFilter} from '@mmt/domain';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {NoRequests} from '@/components/plant/NoRequests';
import {FIRST_PAINTED} from '@/components/plant/OrderStack';
import {useGoToSection} from '@/components/plant/routing';
import {ordersName} from '@/components/plant/triage/decisions';
import {type Decisions, useDecisions} from '@/components/plant/triage/useDecisions';
import {AppText} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Flex';
import {ActionTile} from '@/components/ui/Hero';
import {ClipboardList, Clock, TriangleAlert} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {showToast} from '@/components/ui/toasts';
import {usePainted} from '@/device/usePainted';
import {useHasAllCopies} from '@/data/copyHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useMachinesDown, useOverview} from '@/data/overviewHooks';
import {useMe, useOnline} from '@/data/sessionHooks';
import {useTimer} from '@/data/timerHooks';
import {ReachWarning} from '@/screens/calls/ReachWarning';
import {useOpenList} from '@/screens/orderList/useOpenList';
import {FirstSteps} from './FirstSteps';
import {ListedSection, OrdersSection, useHomeList} from './OrdersSection';
import {StatusCounts} from './StatusCounts';
import {StrandedWork} from './StrandedWork';
import {SyncPanel} from './SyncPanel';
import {CALLS, jobsOf, MOST_CALLS} from './TechnicianHome';
import {TimerHero} from './TimerHero';

const DuePlans = lazyComponent(
  async () => (await import('@/screens/plans/DuePlans')).DuePlans,
  Nothing,
);

const WAITED_LONG: OrderFilter = {waitedLong: true, sort: 'urgency'};
const MOST_WAITING = 3;
const UNASSIGNED: OrderFilter = {status: ['open'], sort: 'urgency'};
const OVERDUE: OrderFilter = {overdue: true, sort: 'due'};

interface PlantAtLargeProps extends Pick<Decisions, 'menuOf'> {
  /** The orders that are shown above it. */
  urgent: ShownOrder[];
}

function PlantAtLarge({urgent, menuOf}: PlantAtLargeProps): ReactElement {
  const goToSection = useGoToSection();
  const openList = useOpenList();
  const {id} = useMe();
  const {timer} = useTimer();
  const online = useOnline();
  const overview = useOverview();
  const down = useMachinesDown();
  const painted = usePainted();
  const anyOrder = Object.values(overview?.byStatus ?? {}).some(count => count > 0);
  const noneUnassigned =
    overview && !anyOrder ? (
      <NoRequests />
    ) : (
      <AppText quiet>{online ? 'Every request has a technician.' : 'None on this device.'}</AppText>
    );

  return (
    <>
      <FirstSteps />
      {timer && <TimerHero timer={timer} />}
      <SyncPanel />
      <Row wrap style={styles.tiles}>
        <ActionTile
          label="Machines down"
          figure={down}
          icon={TriangleAlert}
          tone="red"
          onPress={() => goToSection('Assets', {status: 'down'})}
        />
        <ActionTile
          label="Unassigned"
          figure={overview?.byStatus.open}
          icon={ClipboardList}
          onPress={() => openList(UNASSIGNED)}
        />
        <ActionTile
          label="Overdue"
          figure={overview?.overdue}
          icon={Clock}
          tone="amber"
          onPress={() => openList(OVERDUE)}
        />
      </Row>
      <StatusCounts counts={overview?.byStatus} />
      <ReachWarning />
      {overview && <StrandedWork {...overview} />}
      {(painted || urgent.length === 0) && (
        <OrdersSection
          title="Waiting to be assigned"
          filter={UNASSIGNED}
          above={urgent}
          most={5}
          menuOf={menuOf}
          empty={urgent.every(order => order.status !== 'open') && noneUnassigned}
        />
      )}
      {painted && (
        <>
          <OrdersSection
            title="Overdue jobs"
            filter={OVERDUE}
            above={urgent}
            most={3}
            menuOf={menuOf}
          />
          {overview?.load[id] ? (
            <OrdersSection title="My jobs" filter={jobsOf(id)} most={3} menuOf={menuOf} />
          ) : null}
          <DuePlans />
        </>
      )}
    </>
  );
}

/** Under enough cards to fill a phone's first frame, its children wait for the next. */
function Below({cards, children}: PropsWithChildren<{cards: number}>): ReactNode {
  return (usePainted() || cards < FIRST_PAINTED) && children;
}

export function ManagerHome(): ReactElement {
  const online = useOnline();
  const {menuOf, sheet} = useDecisions(({queued, past}) =>
    showToast({tone: online ? 'success' : 'pending', title: `${ordersName(queued)} ${past}`}),
  );
  const calls = useHomeList(CALLS);
  const shownCalls = calls.orders.slice(0, MOST_CALLS);
  const waiting = useHomeList(WAITED_LONG, shownCalls);
  const urgent = [...shownCalls, ...waiting.orders.slice(0, MOST_WAITING)];
  // A new device has nothing to fill the rest with, and waits for what is urgent first.
  const known = useHasAllCopies() || !waiting.loading;
  return (
    <>
      <ListedSection title="Calls" filter={CALLS} list={calls} most={MOST_CALLS} menuOf={menuOf} />
      <Below cards={shownCalls.length}>
        <ListedSection
          title="Waiting too long"
          filter={WAITED_LONG}
          list={waiting}
          most={MOST_WAITING}
          menuOf={menuOf}
        />
      </Below>
      <Below key={String(known)} cards={urgent.length}>
        {known ? <PlantAtLarge urgent={urgent} menuOf={menuOf} /> : <SkeletonCards count={2} />}
      </Below>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({tiles: {alignItems: 'stretch'}});
