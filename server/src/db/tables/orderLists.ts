import type {Category, OrderRow, Status} from '@mmt/domain';
import type {Flag, Owned} from './columns';

export interface OrderListTables {
  /** Who raised or is assigned to each order, arranged for "this person's orders in this status". */
  orderPeople: Owned<{
    status: Status;
    userId: string;
    number: number;
    assigned: Flag;
    requested: Flag;
    source: OrderRow['source'];
    category: Category;
    assetId: string;
    dueKey: number;
    urgencyKey: number;
  }>;
  /** How many orders have each status, and how many active ones each assignee and due day (in UTC). */
  homeCounts: Owned<{kind: 'status' | 'assignee' | 'due'; key: string; count: number}>;
  /** The lowest and highest number among the orders raised on each day, in UTC. */
  orderDays: Owned<{day: string; first: number; last: number}>;
  /** The same for the orders that are, or once were, due on each day. */
  dueDays: Owned<{day: string; first: number; last: number}>;
  orderSearch: {rowid: number; words: string};
}
