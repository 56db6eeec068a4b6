import {totalsOf} from '../money';
import {actionBetween, LIFECYCLE} from '../lifecycle';
import {forbidden, notAllowed, type DomainError, taken} from '../errors';
import type {Activity, ActivityDetail, Order} from '../orders/schemas';
import {callAfter} from '../orders/calls';
import type {DecisionInput} from '../orders/inputs';
import {nameOnOrder} from '../orders/progress';
import {claimedTime} from '../protocol';
import {isActive, type Status} from '../vocabulary';
import type {ChangeContext} from './change';

/** The fields of an order's row that sum up its lists. */
export const summaryOf = (
  order: Order,
): Pick<Order, 'totals' | 'checklistTotal' | 'checklistDone' | 'photoId'> => ({
  totals: totalsOf(order),
  checklistTotal: order.checklist.length,
  checklistDone: order.checklist.filter(item => item.done).length,
  photoId:
    order.attachments.find(photo => photo.kind === 'issue' && photo.uploadState === 'uploaded')
      ?.id ?? null,
});

/** One change in the making. It works on a copy, so a refusal leaves the order as it was. */
export class OrderDraft {
  order: Order;
  readonly context: ChangeContext;
  /** When its author says that the change was done, or else when it arrived. */
  readonly claimedAt: string;
  /** The time that it is stamped with. */
  at: string;
  private readonly original: Order;
  private readonly seenVersion?: number;

  constructor(order: Order, context: ChangeContext, input: DecisionInput = {}) {
    this.seenVersion = input.seenVersion;
    this.order = order;
    this.original = order;
    this.context = context;
    this.claimedAt = claimedTime(input, context.now);
    this.at = this.claimedAt;
    const own = order.events.filter(event => event.byUserId === context.actor.id);
    this.comeAfter(order.createdAt, own.at(-1)?.at);
  }

  /** Keeps the timeline in order. A time in the future came from a wrong clock, and binds nothing. */
  comeAfter(...times: (string | null | undefined)[]): void {
    for (const time of times) {
      if (time && time > this.at && time <= this.context.now) {
        this.at = time;
      }
    }
  }

  /** Whether something happened after the change was made, and before it arrived. */
  missed(time: string): boolean {
    return this.claimedAt < time && time <= this.context.now;
  }

  /** Refuses a change whose author cannot have known of this entry, which it would undo. */
  assertSeen(entry: Activity | undefined, what: string): void {
    if (!entry || entry.byUserId === this.context.actor.id) {
      return;
    }
    if (this.seenVersion === undefined ? this.missed(entry.at) : entry.step > this.seenVersion) {
      throw notAllowed(`${this.nameOf(entry.byUserId)} has ${what} since.`);
    }
  }

  /** For a change after which the order no longer holds its machine down. */
  assertSeenStop(): void {
    if (this.order.machineDown) {
      this.assertSeen(this.last('machineDown'), 'reported the machine down');
      this.assertSeen(this.last('duplicateAdded'), 'joined another report to it');
    }
  }

  set(fields: Partial<Order>): void {
    this.order = {...this.order, ...fields};
  }

  record(detail: ActivityDetail, id = this.context.newId()): void {
    this.set({activity: [...this.order.activity, {...this.stamp(id), detail}]});
  }

  moveTo(to: Status, note: string | null, id = this.context.newId()): void {
    const {events, status, statusAt} = this.order;
    if (events.some(event => event.id === id)) {
      throw taken('id', 'This change of status is already on the order.');
    }
    this.comeAfter(statusAt);
    const event = {...this.stamp(id), from: to === 'open' ? null : status, to, note};
    const held = to === 'on_hold';
    this.set({
      status: to,
      statusAt: this.at,
      holdId: held ? id : null,
      holdNote: held ? note : null,
      handedOver: false,
      events: [...events, event],
    });
  }

  /** The actor has the order now, so a call for it ends. */
  answer(): void {
    const {id} = this.context.actor;
    if (!this.order.answeredAt) {
      this.set({
        answeredAt: this.at,
        answeredById: id,
        answeredByName: this.nameOf(id),
        handedOver: false,
      });
    }
  }

  /** Who is speaking, where the account does not say. */
  reporterName(typed?: string | null): string | null {
    const {id, guest, shared} = this.context.actor;
    return ((guest || shared) && typed) || (guest ? this.nameOf(id) : null);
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

  /** Refuses a change to a finished order, and then one that is not `permitted`. */
  assertActive(permitted: boolean, otherwise: string): void {
    if (!isActive(this.order.status)) {
      throw this.overtaken();
    }
    if (!permitted) {
      throw forbidden(otherwise);
    }
  }

  nameOf(userId = ''): string {
    return this.context.user(userId)?.name ?? nameOnOrder(this.order, userId) ?? 'someone else';
  }

  /** The newest entry of a kind on the timeline. */
  last(...kinds: ActivityDetail['kind'][]): Activity | undefined {
    return this.order.activity.filter(entry => kinds.includes(entry.detail.kind)).at(-1);
  }

  /** The changed order, or the very same object when nothing changed. */
  finish(): Order {
    if (this.order !== this.original) {
      const {now, quiet} = this.context;
      this.set({
        ...summaryOf(this.order),
        ...callAfter(this.original, this.order, now, quiet),
        version: this.original.version + 1,
        updatedAt: now,
      });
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
