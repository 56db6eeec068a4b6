import {type OrderSort, PRIORITIES, type Priority, type Span, type Status} from '@mmt/domain';
import {type Expression, expressionBuilder, type RawBuilder, sql, type SqlBool} from 'kysely';
import {dialectOf} from '@/db/dialects';
import {Fixed, prepared} from '@/db/prepared';
import type {OrgDb, OrgTables} from '@/db/tables';
import {strandedPeople, type ParticipantFilter} from './participants';
import {ALL_NUMBERS, type NumberRange} from './orderDays';
import {wholeOrders} from '@/features/orders/orderEntries';
import {type StoredOrder, storedOrders} from '@/features/orders/orderRows';
import {big, type Facet, type FacetForm, facetsOf, type FacetValues} from './facets';
import {indexScansFor, keyColumn, type Search, unindexed, type Wanted} from './indexScans';

/** Each sort is by its key, if it has one, and then by number. */
export const SORTS: Record<OrderSort, {key?: Wanted['key']; direction: 'asc' | 'desc'}> = {
  newest: {direction: 'desc'},
  oldest: {direction: 'asc'},
  due: {key: 'dueKey', direction: 'asc'},
  urgency: {key: 'urgencyKey', direction: 'asc'},
};

/** The choices that decide the text of a page's query. */
export interface PageForm extends FacetForm {
  rare?: Facet;
  offered?: boolean;
  priorities?: Priority[];
  stranded?: boolean;
  sort: OrderSort;
  count: number;
  whole: boolean;
}

/** The values that it is run with. Numbers of orders have the search's offset added. */
export interface PageValues extends FacetValues {
  search?: Search;
  assetId?: string;
  span?: Span;
  range?: NumberRange;
  after?: {key: number; number: number};
  dueBefore?: number;
  /** One time for each priority, from the lowest. */
  raisedBefore?: string[];
}

type FixedParticipant = {userId: string; as: Fixed<ParticipantFilter['as']>};

const eb = expressionBuilder<OrgTables, 'orders'>();

function filtersOf(
  db: OrgDb,
  {statuses, stranded}: PageForm,
  {span, raisedBefore}: PageValues,
): Expression<SqlBool>[] {
  const {among} = dialectOf(db);
  return [
    span && [eb('orders.createdAt', '>=', span.start), eb('orders.createdAt', '<', span.end)],
    raisedBefore &&
      unindexed(
        eb.or(
          raisedBefore.map(
            (time, place) =>
              sql<SqlBool>`(orders.priority = ${sql.lit(PRIORITIES[place])} and orders."createdAt" < ${time})`,
          ),
        ),
      ),
    stranded &&
      among(
        'orders.number',
        expressionBuilder<OrgTables, never>()
          .selectFrom('orderPeople')
          .select('orderPeople.number')
          .where('orderPeople.status', 'in', statuses)
          .where(among('orderPeople.userId', strandedPeople()))
          .where('orderPeople.assigned', '=', 1),
      ),
  ].flatMap(condition => condition || []);
}

/** A select of the numbers of a list's first `count` orders, in its order. */
function pageNumbers(
  db: OrgDb,
  {value: form}: Fixed<PageForm>,
  participants: FixedParticipant[],
  values: PageValues,
): RawBuilder<number> {
  const {search, assetId, range, after, dueBefore} = values;
  const {key, direction} = SORTS[form.sort];
  const count = sql.lit(form.count);
  const facets = facetsOf(db, form, values);
  const scans = indexScansFor(db, {
    statuses: form.statuses,
    priorities: form.priorities,
    search,
    assetId,
    participants: participants.map(({userId, as}) => ({userId, as: as.value})),
    facets,
    few: facets.find(({name}) => name === form.rare)?.numbers,
    offered: form.offered,
    key,
    filters: filtersOf(db, form, values),
  });
  const heads = scans.map(scan => {
    const {rows, by, keys} = scan;
    const [index, rank] = [sql.ref(by), keyColumn(scan, key ?? 'number')];
    const narrowing = [
      range && sql<SqlBool>`${index} between ${big(range.first)} and ${big(range.last)}`,
      after && sql<SqlBool>`(${rank}, ${index}) > (${big(after.key)}, ${big(after.number)})`,
      dueBefore !== undefined && sql<SqlBool>`${keyColumn(scan, 'dueKey')} < ${dueBefore}`,
    ];
    const head = rows
      .select([sql.ref(`${keys}.number`).as('number'), rank.as('rank')])
      .where(eb.and(narrowing.flatMap(condition => condition || [])))
      .orderBy(key ? sql`${rank}, ${index}` : index, direction)
      .limit(count);
    return sql`select * from ${head} as head`;
  });
  const order = sql.raw(direction);
  return sql`(select number from (${sql.join(heads, sql` union `)}) as heads
    order by rank ${order}, number ${order} limit ${count})`;
}

const pageQuery = (...args: Parameters<typeof pageNumbers>): ReturnType<typeof storedOrders> => {
  const [db, {value: form}] = args;
  return (form.whole ? wholeOrders(db) : storedOrders(db)).where(
    dialectOf(db).among('orders.number', pageNumbers(...args)),
  );
};

const pageEnds = prepared((...args: Parameters<typeof pageNumbers>) => {
  const [db] = args;
  return db
    .selectFrom(
      pageNumbers(...args)
        .$castTo<{number: number}>()
        .as('page'),
    )
    .select(({fn}) => [
      fn.min<number>('number').as('first'),
      fn.max<number>('number').as('last'),
      fn.countAll<number>().as('count'),
    ]);
});

const lowestOfEach = prepared((db: OrgDb, {value: statuses}: Fixed<Status[]>) =>
  db.selectNoFrom(
    statuses.map(status =>
      expressionBuilder<OrgTables, never>()
        .selectFrom('orders')
        .select(({fn}) => fn.min<number | null>('number').as('lowest'))
        .where('status', '=', sql.lit(status))
        .as(status),
    ),
  ),
);

/** The lowest number of an order with any of these statuses, or Infinity when there is none. */
export async function lowestNumber(db: OrgDb, statuses: Status[]): Promise<number> {
  const [lowest = {}] = await lowestOfEach(db, new Fixed(statuses));
  return Math.min(...Object.values<number | null>(lowest).map(number => number ?? Infinity));
}

const preparedPage = prepared(pageQuery);

/**
 * A status with few matches of a facet would be walked to its end. But most orders are closed, and a
 * page of a list by number ends no later than a page of its closed orders does.
 */
async function narrowed(
  db: OrgDb,
  form: PageForm,
  participants: FixedParticipant[],
  values: PageValues,
): Promise<PageValues> {
  const {statuses, sort, rare, categories, sources} = form;
  const walks = (categories || sources || values.locationKey) && !rare && !values.search;
  if (!walks || SORTS[sort].key || statuses.length === 1 || !statuses.includes('closed')) {
    return values;
  }
  const closedOnly = new Fixed<PageForm>({...form, statuses: ['closed']});
  const [closed] = await pageEnds(db, closedOnly, participants, values);
  const end = sort === 'newest' ? 'first' : 'last';
  return closed?.count === form.count
    ? {...values, range: {...(values.range ?? ALL_NUMBERS), [end]: closed[end]}}
    : values;
}

/** The first `count` orders of a list, in no order. */
export async function pageRows(
  db: OrgDb,
  form: PageForm,
  participants: ParticipantFilter[],
  values: PageValues,
): Promise<StoredOrder[]> {
  const fixed = participants.map(({userId, as}) => ({userId, as: new Fixed(as)}));
  // The best plan for a search depends on how common its words are.
  return values.search && dialectOf(db).plansByValues
    ? pageQuery(db, new Fixed(form), fixed, values).execute()
    : preparedPage(db, new Fixed(form), fixed, await narrowed(db, form, fixed, values));
}
