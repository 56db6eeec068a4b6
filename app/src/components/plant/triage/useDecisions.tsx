import {isFinal, type OrderRow} from '@mmt/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {IconButton} from '@/components/ui/Buttons';
import {Ellipsis} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {orderName} from '@/format/words';
import type {Decision, DecisionResult} from './decisions';

const DecisionSheets = lazyComponent(
  async () => (await import('./DecisionSheets')).DecisionSheets,
  Nothing,
);

export interface Decisions {
  begin(orders: readonly OrderRow[], decision?: Decision): void;
  /** The button that opens a row's menu. */
  menuOf(order: OrderRow): ReactNode;
  /** Drawn outside the rows, since a decision can take its row out of the list. */
  sheet?: ReactElement;
}

/** Lets a manager decide on orders without opening them. */
export function useDecisions(onDecided: (result: DecisionResult) => void): Decisions {
  const [open, setOpen] = useState<{orders: readonly OrderRow[]; decision?: Decision}>();
  function finish(result: DecisionResult): void {
    setOpen(undefined);
    onDecided(result);
  }

  return {
    begin: (orders, decision) => setOpen({orders, decision}),
    menuOf: order =>
      !isFinal(order.status) && (
        <IconButton
          bare
          label={`Decide on ${orderName(order)}`}
          icon={Ellipsis}
          onPress={() => setOpen({orders: [order]})}
        />
      ),
    sheet: open && (
      <DecisionSheets {...open} onDecided={finish} onClose={() => setOpen(undefined)} />
    ),
  };
}
