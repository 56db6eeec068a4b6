import {isOverdue, type OrderRow} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {machineLine} from '@/components/plant/orderWords';
import {Button} from '@/components/ui/Buttons';
import {Hero} from '@/components/ui/Hero';
import {ScanLine} from '@/components/ui/icons';
import type {OrderList} from '@/data/orderHooks';
import {useNow} from '@/data/useNow';
import {whenText} from '@/format/dates';
import {subjectOf} from '@/format/words';
import {HeroWords} from './HeroWords';

function standingOf(job: OrderRow, now: string): string {
  const held = job.handedOver ? 'Handed over' : 'On hold';
  const working = job.status === 'in_progress' ? 'Current job' : 'Next job';
  return `${job.status === 'on_hold' ? held : working}${isOverdue(job, now) ? ' · Overdue' : ''}`;
}

export function NextJobHero({
  jobs,
  anyOffered,
}: {
  jobs: OrderList;
  anyOffered: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const job =
    jobs.orders.find(order => order.status !== 'on_hold') ??
    jobs.orders.find(order => isOverdue(order, now)) ??
    jobs.orders[0];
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
    const none = anyOffered ? 'You have no job yet' : 'Nothing is waiting for you';
    return (
      <Hero>
        <HeroWords
          title={jobs.loading || jobs.error ? 'Looking for your next job…' : none}
          message={
            anyOffered
              ? 'Take one of those on offer below.'
              : 'New jobs appear here as they are assigned.'
          }
        >
          {scan}
        </HeroWords>
      </Hero>
    );
  }
  return (
    <Hero>
      <HeroWords
        eyebrow={standingOf(job, now)}
        title={subjectOf(job)}
        message={`${machineLine(job)}${job.dueAt ? ` · due ${whenText(job.dueAt, now)}` : ''}`}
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
