import {
  type Asset,
  importedOrder,
  nameWithTag,
  type Order,
  quoted,
  type RowValues,
  saysDone,
  toCents,
  unmet,
  usageCost,
  withoutEmpty,
} from '@mmt/domain';
import {orderedId} from '@/db/orderedId';
import type {OrgWrite} from '@/db/orgContext';
import {visibleOrder} from '@/features/orders/loadOrder';
import {bareContext} from '@/features/orders/orderWrites';
import {insertOrders, saveOrder} from '@/features/orders/saveOrder';
import {
  changesTo,
  distinct,
  groupBy,
  type ImportContext,
  type Importer,
  updateOrSame,
} from './importer';
import {machineFinder} from './machines';
import {rowMemory} from './rowMemory';

type Values = RowValues['orders'];

/** Orders share the work of updating lists and analytics, so they are stored several at a time. */
const AT_ONCE = 25;

const numberIn = ({number = ''}: Values): number => (/^\d{1,9}$/.test(number) ? Number(number) : 0);

/** A status that we do not know counts as done if the row says when the work ended. */
function assertDone({status, resolvedAt}: Values): void {
  if (status && !(saysDone(status) ?? resolvedAt)) {
    throw unmet(
      'status',
      `Only finished work is imported, and this is ${quoted(status)}. Write Done if it was, or else raise it as a request.`,
    );
  }
}

async function correctOrder(
  org: OrgWrite,
  id: string,
  asset: Asset,
  values: Values,
  {actor}: ImportContext,
): Promise<void> {
  const before = await visibleOrder(org, actor, id);
  const {description, resolvedAt, resolutionNote, machineDown, totals} = before;
  const kept = withoutEmpty({
    description,
    resolvedAt,
    resolutionNote,
    machineDown,
    cost: totals.total,
  });
  const context = bareContext({...actor, id: before.requesterId}, org.now);
  const after = importedOrder(
    {...(kept as Partial<Values>), ...values, id},
    asset,
    before.number,
    context,
  );
  await saveOrder(org, before, {...after, version: before.version + 1}, actor.id);
}

export const orderImporter: Importer<Values> = async (org, rows, context) => {
  const {actor, clock} = context;
  const machines = await machineFinder(org, rows);
  const memory = await rowMemory(org, rows);
  const orders = org.db
    .selectFrom('orders')
    .select(['id', 'number', 'reference', 'assetId', 'title', 'description', 'createdAt'])
    .select(['resolvedAt', 'resolutionNote', 'totalCents', 'machineDown']);
  const references = distinct(rows.map(({values}) => values.reference));
  const numbers = [...new Set([0, ...rows.map(({values}) => numberIn(values))])];
  const withReference = groupBy(
    await orders.where('reference', 'in', references).execute(),
    order => String(order.reference),
  );
  const withNumber = groupBy(
    await orders.where('number', 'in', numbers).execute(),
    order => `${order.number} ${clock.show(order.createdAt)}`,
  );

  const raising = {...bareContext(actor, context.now), newId: orderedId};
  const unsaved: Order[] = [];
  async function storeOrders(writing: OrgWrite): Promise<void> {
    if (unsaved.length > 0) {
      await writing.db.updateTable('organizations').set(writing.counters).execute();
      await insertOrders(writing, unsaved.splice(0));
    }
  }

  return {
    flush: writing => storeOrders(writing).then(() => memory.flush(writing)),
    judge({values, keys}) {
      const {title, description, resolutionNote, reference, cost, machineDown} = values;
      const asset = machines.named(values);
      const createdAt = clock.show(values.createdAt);
      const resolvedAt = values.resolvedAt && clock.show(values.resolvedAt);
      const shown = {
        title,
        description,
        resolvedAt,
        resolutionNote,
        asset: nameWithTag(asset),
        createdAt,
        cost,
        machineDown: machineDown ? 'Yes' : undefined,
        reference,
      };

      const [stored] = withReference(reference ?? '');
      if (stored) {
        if (stored.assetId !== asset.id || stored.createdAt !== values.createdAt) {
          throw unmet(
            'reference',
            `Order #${stored.number} has this reference, but another machine or date, and those cannot be changed.`,
          );
        }
        const changes = changesTo(
          {
            ...stored,
            resolvedAt: stored.resolvedAt && clock.show(stored.resolvedAt),
            machineDown: stored.machineDown === 1,
          },
          {
            title,
            description,
            resolvedAt,
            resolutionNote,
            machineDown,
            totalCents: cost && toCents(usageCost({quantity: 1, unitCostSnapshot: cost})),
          },
        );
        return updateOrSame(changes, {
          shown,
          write: writing => correctOrder(writing, stored.id, asset, values, context),
        });
      }

      const [exported] = withNumber(`${values.number} ${createdAt}`);
      if (exported?.assetId === asset.id || keys.some(key => memory.recordIds.has(key))) {
        return {outcome: 'same', shown};
      }
      assertDone(values);
      return {
        outcome: 'create',
        shown,
        async write(writing) {
          const number = ++writing.counters.lastNumber;
          const order = importedOrder(values, asset, number, raising);
          memory.remember(keys, order.id);
          if (unsaved.push(order) === AT_ONCE) {
            await storeOrders(writing);
          }
        },
      };
    },
  };
};
