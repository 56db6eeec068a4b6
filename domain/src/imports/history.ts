import type {ChangeContext, RaisedOn} from '../changes/change';
import {summaryOf} from '../changes/draft';
import {raiseOrder} from '../changes/raise';
import type {Order} from '../orders/schemas';
import type {RowValues} from './rows';

/** A finished job from another system: Closed, with its cost as one line on the day that it ended. */
export function importedOrder(
  job: RowValues['orders'] & {id?: string},
  asset: RaisedOn,
  number: number,
  context: ChangeContext,
): Order {
  const {id, title, description, createdAt, cost, machineDown = false} = job;
  const {resolvedAt = null, resolutionNote = null, reference = null} = job;
  const raised = raiseOrder(
    {
      id,
      assetId: asset.id,
      title,
      description,
      category: 'other',
      machineDown,
      occurredAt: createdAt,
    },
    // A machine that is archived today still has a past.
    {...asset, status: 'running'},
    number,
    {...context, quiet: true},
    {imported: true, reference},
  );
  const closedAt = resolvedAt ?? createdAt;
  const workOrderId = raised.id;
  const byId = context.actor.id;
  const order: Order = {
    ...raised,
    status: 'closed',
    statusAt: closedAt,
    resolvedAt,
    resolutionNote,
    closedAt,
    events: raised.events.flatMap(opened => [
      opened,
      {...opened, id: context.newId(), from: 'open', to: 'closed', at: closedAt},
    ]),
    parts: cost
      ? [
          {
            id: context.newId(),
            workOrderId,
            partId: null,
            nameSnapshot: 'Imported cost',
            unitSnapshot: null,
            quantity: 1,
            unitCostSnapshot: cost,
            addedById: byId,
            addedAt: closedAt,
          },
        ]
      : [],
  };
  const {totals} = summaryOf(order);
  // With one date, or the same day twice, the file does not say how long it took.
  const resolutionMinutes = closedAt > createdAt ? totals.resolutionMinutes : null;
  return Object.assign(order, {totals: {...totals, resolutionMinutes}});
}
