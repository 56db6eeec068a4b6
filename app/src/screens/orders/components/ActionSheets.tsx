import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';
import {StopTimerSheet} from '@/components/plant/entries/StopTimerSheet';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {orderName} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import type {OrderActions} from '@/screens/orders/useOrderActions';
import {TotalsTable} from './TotalsSection';

const HOLD_REASONS = ['Waiting for parts', 'Shift handover', 'Waiting for access'];

/** What an action asks before it is done. A sheet stays open if the order changes under it. */
export function ActionSheets({
  order,
  actions,
}: {
  order: ShownOrder;
  actions: OrderActions;
}): ReactElement | null {
  const navigation = useNavigation();
  const {asking, perform, attempt, proceed, dismiss} = actions;
  if (asking?.timer) {
    const goOn = (): void => proceed(asking.action);
    return (
      <StopTimerSheet
        timer={asking.timer}
        onStopped={goOn}
        // Once the order is resolved, a timer that ran on could not be saved.
        onKeepRunning={asking.action === 'hold' ? goOn : undefined}
        onClose={dismiss}
      />
    );
  }
  switch (asking?.action) {
    case 'start':
      return (
        <ConfirmSheet
          title="Verify the machine first?"
          message={`Scan its tag to be sure that you are at\n${order.asset.name} (${order.asset.tag}).`}
          onClose={dismiss}
          dismiss={{label: 'Skip and start', onPress: () => attempt('start')}}
          confirm={{
            label: 'Scan the tag',
            onPress() {
              dismiss();
              navigation.navigate('Scan', {use: 'verify', orderId: order.id, then: 'start'});
            },
          }}
        />
      );
    case 'hold':
      return (
        <NoteSheet
          title="Why is it on hold?"
          label="Reason"
          submitLabel="Put on hold"
          quickNotes={HOLD_REASONS}
          onSave={note => perform('hold', note)}
          onClose={dismiss}
        />
      );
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
          message="Closing is final. Its time and cost can no longer be changed."
          onClose={dismiss}
          confirm={{
            label: 'Close order',
            look: 'success',
            final: true,
            onPress: () => attempt('close'),
          }}
        >
          <TotalsTable order={order} />
        </ConfirmSheet>
      );
    case 'cancel':
      return (
        <ConfirmSheet
          title="Cancel this order?"
          message="Cancelling is final. If the problem comes back, it takes a new request."
          onClose={dismiss}
          dismiss={{label: 'Keep it', onPress: dismiss}}
          confirm={{label: 'Cancel order', look: 'danger', onPress: () => attempt('cancel')}}
        />
      );
    default:
      return null;
  }
}
