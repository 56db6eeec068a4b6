import {actionsFor, type Actor, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PriorityBadge} from '@/components/plant/Badges';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Play, ShieldCheck} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {statusChange} from '@/data/statusChange';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useMe, useUserSession} from '@/data/sessionHooks';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import type {FreshScan} from '@/screens/assets/useFreshScan';

/** Among a machine's active orders, those that this person is to work on. */
export const jobsToVerify = (active: ShownOrder[], me: Actor): ShownOrder[] =>
  active.filter(order => order.status !== 'open' && stands(order, me, 'assignee'));

interface Scanned {
  scan: FreshScan;
  onVerified(): void;
}

function ScannedJob({job, scan, onVerified}: Scanned & {job: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const {queue} = useUserSession();
  const {busy, run} = useAsyncAction();
  const starts = actionsFor(job, useMe()).includes('start');
  const verify = (): Promise<void> =>
    run('Not verified', async () => {
      const start = starts ? [statusChange(job, 'start')] : [];
      await queue.submit(job.id, {type: 'verify', body: scan}, ...start);
      showToast({tone: 'success', title: starts ? 'Verified and started' : 'Verified'});
      navigation.navigate('Order', {id: job.id});
      onVerified();
    });
  return (
    <GlassPanel testID="scanned-job">
      <Row spread>
        <AppText kind="lead" fill>
          {subjectOf(job)}
        </AppText>
        <PriorityBadge priority={job.priority} />
      </Row>
      <Button
        large
        look="success"
        label={starts ? 'Verify and start' : 'Verify'}
        icon={starts ? Play : ShieldCheck}
        busy={busy}
        onPress={verify}
      />
    </GlassPanel>
  );
}

/** The scan that found the machine also proves it, so each job on it is one tap away. */
export function ScannedJobs({jobs, ...scanned}: Scanned & {jobs: ShownOrder[]}): ReactElement {
  return (
    <>
      {jobs.map(job => (
        <ScannedJob key={job.id} job={job} {...scanned} />
      ))}
    </>
  );
}
