import {
  ACTIVE_STATUSES,
  duplicateInput,
  ORDER_COMPARISONS,
  type OrderRow,
  UNNUMBERED,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {OrderStatusBadge} from '@/components/plant/Badges';
import {FormProblem} from '@/components/plant/FormFields';
import {useReporterOf} from '@/components/plant/orderWords';
import {useForm} from '@/components/plant/useForm';
import {AppText} from '@/components/ui/AppText';
import {FieldFrame} from '@/components/ui/FieldFrame';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useOrderList} from '@/data/orderHooks';
import {useNow} from '@/data/useNow';
import {whenText} from '@/format/dates';
import {orderName, subjectOf} from '@/format/words';
import {DecidedOrders} from './DecidedOrders';
import {type DecisionSheetProps, useDecide} from './decisions';

/** The likeliest original comes first: a request that someone already has, and else the oldest. */
const byLikelihood = (a: OrderRow, b: OrderRow): number =>
  Number(b.source === 'request') - Number(a.source === 'request') ||
  Number(a.status === 'open') - Number(b.status === 'open') ||
  ORDER_COMPARISONS.oldest(a, b);

/** Joins requests on one machine to another order on it, which may be one of them. */
export function DuplicateSheet({
  orders,
  original,
  onDecided,
  onClose,
}: DecisionSheetProps & {original?: Pick<OrderRow, 'id'>}): ReactElement {
  const decide = useDecide();
  const now = useNow();
  const reporterOf = useReporterOf();
  const active = useOrderList({assetId: orders[0]?.assetId, status: [...ACTIVE_STATUSES]});
  const duplicatesOf = (id?: string): OrderRow[] => orders.filter(order => order.id !== id);
  const candidates = active.orders
    .filter(({id, number}) => number !== UNNUMBERED && duplicatesOf(id).length > 0)
    .sort(byLikelihood);
  const keptBy = ({ofId}: {ofId?: string}): OrderRow | undefined =>
    ofId ? candidates.find(({id}) => id === ofId) : candidates[0];

  const form = useForm({
    initial: {ofId: original?.id},
    schema: duplicateInput,
    toInput: values => ({ofId: keptBy(values)?.id}),
    onSubmit: (body, {values}) =>
      decide(duplicatesOf(body.ofId), `joined to #${keptBy(values)?.number}`, () => ({
        type: 'duplicate',
        body,
      })),
    onDone: onDecided ?? onClose,
  });
  const kept = keptBy(form.values);

  return (
    <Sheet
      title="Mark as duplicate"
      onClose={onClose}
      confirm={
        kept && {
          label: `Duplicate of ${orderName(kept)}`,
          final: true,
          busy: form.busy,
          onPress: form.submit,
        }
      }
    >
      <FormProblem form={form} />
      <DecidedOrders orders={duplicatesOf(kept?.id)} />
      {candidates.length > 0 ? (
        <FieldFrame
          label="The order that stays"
          hint="It takes over “machine down”, the higher priority and the photos. Whoever reported the duplicate hears when it is resolved."
        >
          {candidates.map(order => (
            <OptionRow
              key={order.id}
              label={subjectOf(order)}
              detail={`${reporterOf(order)} · ${whenText(order.createdAt, now)}`}
              trailing={<OrderStatusBadge status={order.status} />}
              checked={order === kept}
              onPress={() => form.set('ofId', order.id)}
            />
          ))}
        </FieldFrame>
      ) : active.loading ? (
        <SkeletonCards count={1} />
      ) : (
        <AppText quiet centred>
          {active.local
            ? 'This device knows of no other active order on this machine.'
            : 'This machine has no other active order.'}
        </AppText>
      )}
    </Sheet>
  );
}
