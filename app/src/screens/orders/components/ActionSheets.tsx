import {nameWithTag} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';
import {StopTimerSheet} from '@/components/plant/entries/StopTimerSheet';
import {SkippedPills} from '@/components/plant/SkippedPills';
import {DeclineSheet} from '@/components/plant/triage/DeclineSheet';
import {useRunningAgainNote} from '@/components/plant/useRunningAgainNote';
import {Banner} from '@/components/ui/Banner';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useMe} from '@/data/sessionHooks';
import {orderName} from '@/format/words';
import type {ShownOrder} from '@/data/orderHooks';
import type {OrderActions} from '@/screens/orders/useOrderActions';
import {UnsentCommentSheet} from './CommentBox';
import {PauseSheet} from './PauseSheet';
import {TotalsTable} from './TotalsSection';

interface ActionSheetProps {
  order: ShownOrder;
  actions: OrderActions;
}

const COMES_BACK = 'If the problem comes back, it takes a new request.';

function CancelSheet({order, actions: {attempt, dismiss}}: ActionSheetProps): ReactElement {
  const runningAgain = useRunningAgainNote([order]);
  return (
    <ConfirmSheet
      title="Cancel this order?"
      message={`Cancelling is final. ${COMES_BACK}`}
      onClose={dismiss}
      dismiss={{label: 'Keep it', onPress: dismiss}}
      confirm={{label: 'Cancel order', look: 'danger', onPress: () => attempt('cancel')}}
    >
      {runningAgain && <Banner tone="amber" title={runningAgain} />}
    </ConfirmSheet>
  );
}

/** What an action asks before it is done. A sheet stays open if the order changes under it. */
export function ActionSheets({order, actions}: ActionSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const {role} = useMe();
  const {asking, scanNeeded, perform, attempt, proceed, dismiss} = actions;
  if (asking?.timer) {
    const goOn = (): void => proceed(asking.action);
    return (
      <StopTimerSheet
        timer={asking.timer}
        onStopped={goOn}
        // Once the order is resolved, a timer that ran on could not be saved.
        onKeepRunning={asking.action === 'resolve' ? undefined : goOn}
        onClose={dismiss}
      />
    );
  }
  if (asking?.comment) {
    return (
      <UnsentCommentSheet
        orderId={order.id}
        onSettled={() => proceed(asking.action)}
        onClose={dismiss}
      />
    );
  }
  switch (asking?.action) {
    case 'start':
      return (
        <ConfirmSheet
          title={scanNeeded ? 'Work starts with a scan' : 'Verify the machine first?'}
          message={`Scan its tag to be sure that you are at\n${nameWithTag(order.asset)}.`}
          onClose={dismiss}
          dismiss={
            scanNeeded ? undefined : {label: 'Skip and start', onPress: () => attempt('start')}
          }
          confirm={{
            label: 'Scan the tag',
            onPress() {
              dismiss();
              navigation.navigate('Scan', {use: 'verify', orderId: order.id, then: 'start'});
            },
          }}
        >
          {scanNeeded && <Banner tone="blue" title={scanNeeded} />}
        </ConfirmSheet>
      );
    case 'hold':
    case 'handover':
      return <PauseSheet action={asking.action} actions={actions} assetId={asking.seen.assetId} />;
    case 'reopen':
      return (
        <NoteSheet
          title="Reopen this order"
          label="What is still wrong?"
          submitLabel="Reopen order"
          onSave={note => perform('reopen', note)}
          onClose={dismiss}
        />
      );
    case 'close':
      return (
        <ConfirmSheet
          title={`Close ${orderName(order)}?`}
          message={`Closing is final. ${role === 'requester' ? COMES_BACK : 'Its time and cost can no longer be changed.'}`}
          onClose={dismiss}
          confirm={{
            label: 'Close order',
            look: 'success',
            final: true,
            onPress: () => attempt('close'),
          }}
        >
          <SkippedPills order={order} />
          <TotalsTable order={order} />
        </ConfirmSheet>
      );
    case 'cancel':
      return role === 'manager' ? (
        <DeclineSheet orders={[order]} onClose={dismiss} />
      ) : (
        <CancelSheet order={order} actions={actions} />
      );
    default:
      return null;
  }
}
