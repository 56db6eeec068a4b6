import {totalsOf} from '../money';
import {actionBetween, LIFECYCLE} from '../lifecycle';
import {notAllowed, type DomainError} from '../errors';
import type {Activity, ActivityDetail, Order} from '../orders/schemas';
import type {Status} from '../vocabulary';
import type {ChangeContext} from './change';

/** One change in the making. It works on a copy, so a refusal leaves the order as it was. */
export class OrderDraft {
  order: Order;
  readonly context: ChangeContext;
  /** When the change was done: never before the last status event, nor after its arrival. */
  readonly at: string;
  private readonly original: Order;

  constructor(order: Order, context: ChangeContext, occurredAt = context.now) {
    this.order = order;
    this.original = order;
    this.context = context;
    const done = occurredAt < context.now ? occurredAt : context.now;
    this.at = done > order.statusAt ? done : order.statusAt;
  }

  set(fields: Partial<Order>): void {
    this.order = {...this.order, ...fields};
  }

  record(detail: ActivityDetail, id = this.context.newId()): void {
    this.set({activity: [...this.order.activity, {...this.stamp(id), detail}]});
  }

  moveTo(to: Status, note: string | null): void {
    const {events, status} = this.order;
    const from = events.length > 0 ? status : null;
    const event = {...this.stamp(this.context.newId()), from, to, note};
    this.set({status: to, statusAt: this.at, events: [...events, event]});
  }

  /** The refusal for coming too late, which names whoever gave the order its status. */
  overtaken(): DomainError {
    const last = this.order.events.at(-1);
    const action = last && actionBetween(last.from, last.to);
    if (!action) {
      return notAllowed('It has not been assigned yet.');
    }
    return notAllowed(`Already ${LIFECYCLE[action].past} by ${this.nameOf(last.byUserId)}.`);
  }

  nameOf(personId = ''): string {
    return this.context.person(personId)?.name ?? 'someone else';
  }

  /** The changed order, or the very same object when nothing changed. */
  finish(): Order {
    if (this.order !== this.original) {
      const version = this.original.version + 1;
      this.set({version, updatedAt: this.context.now, totals: totalsOf(this.order)});
    }
    return this.order;
  }

  private stamp(id: string): Omit<Activity, 'detail'> {
    return {
      id,
      workOrderId: this.order.id,
      byUserId: this.context.actor.id,
      at: this.at,
      receivedAt: this.context.now,
      step: this.original.version + 1,
    };
  }
}
