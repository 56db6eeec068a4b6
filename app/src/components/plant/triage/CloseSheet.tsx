import {timedInput} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormProblem} from '@/components/plant/FormFields';
import {skippedChecks, SkippedPills} from '@/components/plant/SkippedPills';
import {useForm} from '@/components/plant/useForm';
import {AppText} from '@/components/ui/AppText';
import {Column} from '@/components/ui/Flex';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {statusChange} from '@/data/statusChange';
import {DecidedOrders} from './DecidedOrders';
import {type DecisionSheetProps, ordersName, useDecide} from './decisions';

const MOST_SHOWN = 30;

/** Shows what was done, and first what was skipped, before it becomes final. */
export function CloseSheet({orders, onDecided, onClose}: DecisionSheetProps): ReactElement {
  const decide = useDecide();
  const form = useForm({
    initial: {},
    schema: timedInput,
    onSubmit: () => decide(orders, 'closed', order => statusChange(order, 'close')),
    onDone: onDecided ?? onClose,
  });
  const worstFirst = [...orders].sort((a, b) => skippedChecks(b).length - skippedChecks(a).length);
  return (
    <ConfirmSheet
      title={`Close ${ordersName(orders)}?`}
      message="A closed order is final."
      onClose={onClose}
      confirm={{
        label: 'Close',
        look: 'success',
        final: true,
        busy: form.busy,
        onPress: form.submit,
      }}
    >
      <FormProblem form={form} />
      <DecidedOrders orders={worstFirst} most={MOST_SHOWN}>
        {order =>
          order.resolutionNote && (
            <Column gap="xs">
              <AppText kind="small" numberOfLines={3}>
                {order.resolutionNote}
              </AppText>
              <SkippedPills order={order} />
            </Column>
          )
        }
      </DecidedOrders>
    </ConfirmSheet>
  );
}
