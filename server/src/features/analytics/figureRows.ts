import {
  type AnalyticsQuery,
  type FigureRow,
  fromCents,
  type OrderFigure,
  type Page,
  spanOfDays,
} from '@mmt/domain';
import {type AliasableExpression, expressionBuilder, sql, type SqlBool} from 'kysely';
import {pageOf} from '@/db/pageOf';
import type {OrgTables} from '@/db/tables';
import {dueIn, outcomeAt} from './orderSums';
import {isWholePlant, numbersRaised, onMachines, type ReportContext} from './scope';

interface FigureQuery extends AnalyticsQuery {
  figure: OrderFigure;
  limit: number;
  after?: [at: string, number: number];
}

type Counted = Pick<FigureRow, 'number' | 'at' | 'value' | 'outcome'>;

const eb = expressionBuilder<OrgTables, never>();
const nothing = sql<null>`null`;

function rowsOf({timeZone, now}: ReportContext, query: FigureQuery): AliasableExpression<Counted> {
  const {figure, from, to} = query;
  const orders = eb.selectFrom('orders').select('number');
  if (figure === 'cost') {
    const {start, end} = spanOfDays(from, to, timeZone);
    return eb
      .selectFrom('costEntries')
      .select(['number', 'at', 'cents as value', nothing.as('outcome')])
      .where('at', '>=', start)
      .where('at', '<', end)
      .where('cents', '!=', 0)
      .$if(!isWholePlant(query), costs =>
        costs.where('number', 'in', orders.where(onMachines(query))),
      );
  }
  if (figure === 'resolution' || figure === 'answer') {
    const value = figure === 'answer' ? 'answerSeconds' : 'resolutionMinutes';
    return orders
      .select(['createdAt as at', `${value} as value`, nothing.as('outcome')])
      .where('number', 'in', numbersRaised(query, timeZone))
      .where(value, 'is not', null);
  }
  return orders
    .select([sql<string>`"dueAt"`.as('at'), nothing.as('value'), outcomeAt(now).as('outcome')])
    .where(dueIn(spanOfDays(query.from, query.to, timeZone)))
    .where(onMachines(query))
    .where(figure === 'preventive' ? eb.and([]) : eb(outcomeAt(now), '=', figure));
}

/** What a figure of the report is counted from, newest first. */
export async function listFigureRows(
  org: ReportContext,
  query: FigureQuery,
): Promise<Page<FigureRow>> {
  const {figure, after, limit} = query;
  // An index holds costs and due dates in order of time, and raised orders only by number.
  const byNumber = figure === 'resolution' || figure === 'answer';
  const [at, number] = after ?? [];
  const earlier = byNumber
    ? sql<SqlBool>`counted.number < ${number}`
    : sql<SqlBool>`(counted.at, counted.number) < (${at}, ${number})`;
  const rows = await org.db
    .selectFrom(rowsOf(org, query).as('counted'))
    .crossJoin('orders')
    .crossJoin('assets')
    .whereRef('orders.number', '=', 'counted.number')
    .whereRef('assets.id', '=', 'orders.assetId')
    .selectAll('counted')
    .select(['orders.id', 'title', 'orders.status', 'name', 'tag', 'location'])
    .$if(after !== undefined, all => all.where(earlier))
    .$if(!byNumber, all => all.orderBy('counted.at', 'desc'))
    .orderBy('counted.number', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.map(({name, tag, location, value, ...row}) => ({
    ...row,
    asset: {name, tag, location},
    value: figure === 'cost' ? fromCents(value ?? 0) : value,
  }));
  return pageOf(items, limit, last => [last.at, last.number]);
}
