import {type Category, ORDER_SOURCES, type OrderRow, type Status} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import {dialectOf} from '@/db/dialects';
import {Fixed, prepared} from '@/db/prepared';
import type {OrgDb, OrgTables} from '@/db/tables';

/**
 * A filter whose index is in no list's order. With few matches, a list starts from that index and
 * sorts them. With many, it walks its usual index and soon meets a page of them.
 */
export type Facet = 'calls' | 'location' | 'kind' | 'due';

const FEW = 1000;

/** The choices that decide the text of a query. */
export interface FacetForm {
  statuses: Status[];
  calls?: boolean;
  categories?: Category[];
  sources?: OrderRow['source'][];
}

export interface FacetValues {
  locationKey?: string;
  /** The lowest and highest `dueKey`. */
  due?: {lowest: number; highest: number};
}

export type OrderNumbers = SelectQueryBuilder<OrgTables, 'orders', {number: number}>;

const subquery = expressionBuilder<OrgTables, never>();

/** Written out, so that PostgreSQL knows how common each is when it plans a query once for all. */
export const isOneOf = (column: string, values: readonly string[]): Expression<SqlBool> =>
  sql`${sql.ref(column)} in (${sql.join(values.map(value => sql.lit(value)))})`;

export const big = (value: number): Expression<number> => sql`cast(${value} as bigint)`;

/** The tables whose indexes hold what the facets ask about, but for calls, which are always few. */
export type FacetTable = 'orders' | 'orderPeople' | 'ofAsset';

export interface AskedFacet {
  name: Facet;
  holdsFor(table: FacetTable): Expression<SqlBool>;
  /** Its matches, through its own index. */
  numbers: OrderNumbers;
}

export const numbersWhere = (...conditions: Expression<SqlBool>[]): OrderNumbers =>
  subquery.selectFrom('orders').select('orders.number').where(subquery.and(conditions));

export function facetsOf(db: OrgDb, form: FacetForm, values: FacetValues): AskedFacet[] {
  const {statuses, calls, categories, sources} = form;
  const {locationKey, due} = values;
  const facets: AskedFacet[] = [];
  const ask = (name: Facet, holdsFor: AskedFacet['holdsFor'], indexed = holdsFor('orders')): void =>
    void facets.push({name, holdsFor, numbers: numbersWhere(indexed)});
  if (calls) {
    ask('calls', () => sql`orders."calledAt" is not null`);
  }
  if (locationKey) {
    const assets = subquery
      .selectFrom('assets')
      .select('assets.id')
      .where('assets.locationKey', '=', locationKey);
    const indexed = dialectOf(db).among('orders.assetId', assets);
    ask('location', table => sql`${sql.ref(`${table}.assetId`)} in ${assets}`, indexed);
  }
  if (categories || sources) {
    const isOfKind = (table: FacetTable): Expression<SqlBool> =>
      subquery.and([
        ...(sources ? [isOneOf(`${table}.source`, sources)] : []),
        ...(categories ? [isOneOf(`${table}.category`, categories)] : []),
      ]);
    const anySource = isOneOf('orders.source', ORDER_SOURCES);
    ask('kind', isOfKind, subquery.and([...(sources ? [] : [anySource]), isOfKind('orders')]));
  }
  if (due) {
    const isDue = (table: FacetTable): Expression<SqlBool> =>
      sql`${sql.ref(`${table}.dueKey`)} between ${big(due.lowest)} and ${big(due.highest)}`;
    ask('due', isDue, subquery.and([isOneOf('orders.status', statuses), isDue('orders')]));
  }
  return facets;
}

const pastTheFew = prepared((db: OrgDb, {value: form}: Fixed<FacetForm>, values: FacetValues) =>
  db.selectNoFrom(
    facetsOf(db, form, values).map(({name, numbers}) =>
      numbers.limit(sql.lit(1)).offset(sql.lit(FEW)).as(name),
    ),
  ),
);

/** The first of a list's facets that has few matches. */
export async function rareFacet(
  db: OrgDb,
  {statuses, calls, categories, sources}: FacetForm,
  {locationKey, due}: FacetValues,
): Promise<Facet | undefined> {
  if (calls || !(categories || sources || locationKey || due)) {
    return calls ? 'calls' : undefined;
  }
  const form = new Fixed({statuses, categories, sources});
  const [beyond = {}] = await pastTheFew(db, form, {locationKey, due});
  return Object.entries(beyond).find(([, number]) => number === null)?.[0] as Facet | undefined;
}
