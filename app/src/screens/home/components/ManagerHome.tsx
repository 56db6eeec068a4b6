import type {OrderFilter} from '@mmt/domain';
import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {NoRequests} from '@/components/plant/NoRequests';
import {useGoToSection} from '@/components/plant/routing';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {ClipboardList, Clock, TriangleAlert, Users} from '@/components/ui/icons';
import {ActionTile} from '@/components/ui/Hero';
import {AppText} from '@/components/ui/AppText';
import {useOverview} from '@/data/directoryHooks';
import {useTimer} from '@/data/timerHooks';
import {useMe, useOnline, useStoreSelector} from '@/data/sessionHooks';
import {counted} from '@/format/words';
import {assetsOf} from '@/sync/lookups';
import {DuePlans} from '@/screens/plans/DuePlans';
import {FirstSteps} from './FirstSteps';
import {OrdersSection, useOpenList} from './OrdersSection';
import {StatusCounts} from './StatusCounts';
import {SyncPanel} from './SyncPanel';
import {jobsOf} from './TechnicianHome';
import {TimerHero} from './TimerHero';

const UNASSIGNED: OrderFilter = {status: ['open'], sort: 'urgency'};
const OVERDUE: OrderFilter = {overdue: true, sort: 'due'};

export function ManagerHome(): ReactElement {
  const goToSection = useGoToSection();
  const openList = useOpenList();
  const {id} = useMe();
  const {timer} = useTimer();
  const online = useOnline();
  const overview = useOverview();
  const down = useStoreSelector(
    state =>
      state.assets.complete && assetsOf(state).filter(asset => asset.status === 'down').length,
  );
  // What is below the fold waits until the top of the page has been painted.
  const painted = useDeferredValue(true, false);
  const {stranded = 0, strandedPlans = 0} = overview ?? {};
  const anyOrder = Object.values(overview?.byStatus ?? {}).some(count => count > 0);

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
      {stranded + strandedPlans > 0 && (
        <Banner
          tone="amber"
          icon={Users}
          title="Work needs reassigning"
          message="It is with someone who can no longer take it."
        >
          <Row wrap>
            {stranded > 0 && (
              <Button
                look="white"
                label={counted(stranded, 'order')}
                onPress={() => openList({stranded: true})}
              />
            )}
            {strandedPlans > 0 && (
              <Button
                look="white"
                label={counted(strandedPlans, 'plan')}
                onPress={() => goToSection('Plans')}
              />
            )}
          </Row>
        </Banner>
      )}
      <OrdersSection
        title="Waiting to be assigned"
        filter={UNASSIGNED}
        most={5}
        empty={
          overview && !anyOrder ? (
            <NoRequests />
          ) : (
            <AppText quiet>
              {online ? 'Every request has a technician.' : 'None on this device.'}
            </AppText>
          )
        }
      />
      {painted && (
        <>
          <OrdersSection title="Overdue jobs" filter={OVERDUE} most={3} />
          {overview?.load[id] ? (
            <OrdersSection title="My jobs" filter={jobsOf(id)} most={3} />
          ) : null}
          <DuePlans />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({tiles: {alignItems: 'stretch'}});
