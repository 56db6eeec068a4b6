import {type Change, LIMITS, notAllowed, type OrderRow, textField, wasReported} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {useRunningAgainNote} from '@/components/plant/useRunningAgainNote';
import {Banner} from '@/components/ui/Banner';
import {FieldFrame} from '@/components/ui/FieldFrame';
import {QuickAnswers} from '@/components/ui/QuickAnswers';
import {useArmed} from '@/components/ui/useArmed';
import {useHeldOrders} from '@/data/useHeldOrders';
import {statusChange} from '@/data/statusChange';
import {submitNote} from '../entries/NoteSheet';
import {DecidedOrders} from './DecidedOrders';
import {type DecisionSheetProps, ordersName, useDecide} from './decisions';

const declineInput = z.object({note: textField('A reason', 1, LIMITS.longText)});

const COMMON_REASONS: Record<OrderRow['source'], string[]> = {
  request: [
    'Already fixed',
    'No fault found',
    'Not a maintenance job',
    'Left for the next service',
  ],
  preventive: ['Already done', 'Machine not in use', 'Left for the next service'],
};

/** A manager's Cancel, with a reason that the requester reads. */
export function DeclineSheet({orders, onDecided, onClose}: DecisionSheetProps): ReactElement {
  const decide = useDecide();
  const armed = useArmed(true);
  const runningAgain = useRunningAgainNote(orders);
  const reported = orders.some(wasReported);
  const held = useHeldOrders();

  /** The rules allow it still, but this manager would not know what they were cancelling. */
  function cancel(order: OrderRow, note: string): Change {
    const present = held.get(order.id) ?? order;
    if (present.status === 'assigned' && order.status === 'open') {
      throw notAllowed('It has been assigned in the meantime.');
    }
    if (present.machineDown && !order.machineDown) {
      throw notAllowed('Its machine has been reported down in the meantime.');
    }
    return statusChange(order, 'cancel', {note});
  }

  const form = useForm({
    initial: {note: ''},
    schema: declineInput,
    onSubmit: ({note}) => decide(orders, 'declined', order => cancel(order, note)),
    onDone: onDecided ?? onClose,
    failedTitle: 'That was not declined',
  });
  const reasons = COMMON_REASONS[reported ? 'request' : 'preventive'];
  return (
    <FormSheet
      title={`Decline ${ordersName(orders)}`}
      form={form}
      submitLabel="Decline"
      submitLook="danger"
      onClose={onClose}
    >
      <DecidedOrders orders={orders} />
      {runningAgain && <Banner tone="amber" title={runningAgain} />}
      <FieldFrame label="Decline in one tap">
        <QuickAnswers answers={reasons} disabled={!armed} onChoose={why => submitNote(form, why)} />
      </FieldFrame>
      <FormText
        form={form}
        name="note"
        label="Reason"
        hint={`${reported ? 'Whoever reported it reads this. ' : ''}It is cancelled for good.`}
        multiline
      />
    </FormSheet>
  );
}
