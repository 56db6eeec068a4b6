import {type Actor, isCall, mayDo, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {PriorityBadge} from '@/components/plant/Badges';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {Check, CirclePause, Play, ShieldCheck, TriangleAlert} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {IconLine} from '@/components/ui/Pill';
import {showToast} from '@/components/ui/toasts';
import type {ShownOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {statusChange} from '@/data/statusChange';
import {useAsyncAction} from '@/data/useAsyncAction';
import {subjectOf} from '@/format/words';
import {needsReason, type Proof, verifiedTitle} from '@/screens/scan/proof';
import {TypedReasonSheet} from '@/screens/scan/TypedReasonSheet';
import {colors} from '@/theme/tokens';

const isOwn = (order: ShownOrder, me: Actor): boolean =>
  order.status !== 'open' && stands(order, me, 'assignee');

/** Among a machine's active orders, those that this person can work on: calls, then their own. */
export function jobsAtHand(active: ShownOrder[], me: Actor): ShownOrder[] {
  const rank = (order: ShownOrder): number => (isCall(order) ? 0 : isOwn(order, me) ? 1 : 2);
  return active
    .filter(order => isOwn(order, me) || mayDo(order, me, 'take'))
    .sort((a, b) => rank(a) - rank(b));
}

interface ScannedJobProps {
  job: ShownOrder;
  scan: Proof;
  onVerified(): void;
}

/** The scan that found the machine also proves it, so a job on it is one tap away. */
export function ScannedJob({job, scan, onVerified}: ScannedJobProps): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit();
  const me = useMe();
  const {busy, run} = useAsyncAction();
  const [asking, setAsking] = useState(false);
  const takes = mayDo(job, me, 'take');
  // A hold may be a lock-out, so a handed-over job is resumed on its own page.
  const starts = takes ? job.status === 'open' : mayDo(job, me, 'start');
  const scanned = scan.method === 'scanned';
  const open = (): void => navigation.navigate('Order', {id: job.id});

  const begin = (reason?: string): Promise<void> =>
    run(takes ? 'Not taken' : 'Not verified', async () => {
      await submit(
        job.id,
        ...(takes ? [{type: 'take', body: {}} as const] : []),
        {type: 'verify', body: {...scan, reason}},
        ...(starts ? [statusChange(job, 'start')] : []),
      );
      showToast({tone: scanned ? 'success' : 'info', title: verifiedTitle(starts)});
      open();
      onVerified();
    });

  return (
    <GlassPanel testID="scanned-job">
      {isCall(job) && (
        <IconLine icon={TriangleAlert} kind="strong" color={colors.error}>
          {job.machineDown ? 'Machine down' : 'Critical'}, and no one has answered
        </IconLine>
      )}
      <OptionRow
        flush
        label={subjectOf(job)}
        trailing={<PriorityBadge priority={job.priority} />}
        onPress={open}
      />
      {job.holdNote ? (
        <IconLine icon={CirclePause} color={colors.pending}>
          {job.handedOver ? 'Handed over' : 'On hold'}: {job.holdNote}
        </IconLine>
      ) : null}
      <Button
        large
        look={scanned ? 'success' : 'primary'}
        label={`${takes ? 'Take this job' : 'Verify'}${starts ? ' and start' : ''}`}
        icon={starts ? Play : scanned ? ShieldCheck : Check}
        busy={busy}
        onPress={() => (needsReason(scan, me) ? setAsking(true) : begin())}
      />
      {asking && <TypedReasonSheet onSave={begin} onClose={() => setAsking(false)} />}
    </GlassPanel>
  );
}
