import {ACTIVE_STATUSES, LIVE_STATUSES, type OrderFilter} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {NoRequests} from '@/components/plant/NoRequests';
import {Button} from '@/components/ui/Buttons';
import {ScanLine} from '@/components/ui/icons';
import {Hero} from '@/components/ui/Hero';
import {useOrderList} from '@/data/orderHooks';
import {useTimer} from '@/data/timerHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {HeroWords} from './HeroWords';
import {HOME_PAGE_SIZE, ListedSection, OrdersSection} from './OrdersSection';
import {SyncPanel} from './SyncPanel';
import {TimerHero} from './TimerHero';

export const jobsOf = (userId: string): OrderFilter => ({
  assigneeId: userId,
  status: [...ACTIVE_STATUSES],
  sort: 'urgency',
});

function NextJobHero({job, loading}: {job?: ShownOrder; loading: boolean}): ReactElement {
  const navigation = useNavigation();
  const scan = (
    <Button
      grow
      look={job ? 'onHero' : 'white'}
      label="Scan a machine"
      icon={ScanLine}
      onPress={() => navigation.navigate('Scan')}
    />
  );
  if (!job) {
    return (
      <Hero>
        <HeroWords
          title={loading ? 'Looking for your next job…' : 'Nothing is waiting for you'}
          message="New jobs appear here as they are assigned."
        >
          {scan}
        </HeroWords>
      </Hero>
    );
  }
  const where = [job.asset.name, job.asset.location, job.dueAt && `due ${whenText(job.dueAt)}`];
  return (
    <Hero>
      <HeroWords
        eyebrow={job.status === 'in_progress' ? 'Current job' : 'Next job'}
        title={subjectOf(job)}
        message={where.filter(Boolean).join(' · ')}
      >
        {scan}
        <Button
          grow
          look="white"
          label="Open job"
          onPress={() => navigation.navigate('Order', {id: job.id})}
        />
      </HeroWords>
    </Hero>
  );
}

export function TechnicianHome(): ReactElement {
  const {id} = useMe();
  const {timer} = useTimer();
  const jobs = useOrderList(jobsOf(id), HOME_PAGE_SIZE);
  return (
    <>
      {timer ? (
        <TimerHero timer={timer} />
      ) : (
        <NextJobHero
          job={jobs.orders.find(job => job.status !== 'on_hold')}
          loading={jobs.loading}
        />
      )}
      <SyncPanel />
      <ListedSection
        title="My jobs"
        filter={jobsOf(id)}
        list={jobs}
        most={10}
        empty={<NoRequests />}
      />
      <OrdersSection
        title="My requests"
        filter={{requesterId: id, status: [...LIVE_STATUSES]}}
        most={3}
      />
    </>
  );
}
