import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  type DeleteQueryNode,
  IdentifierNode,
  type InsertQueryNode,
  type JoinNode,
  type Kysely,
  type KyselyPlugin,
  OnNode,
  type OperationNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  RawNode,
  ReferenceNode,
  type SelectQueryNode,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';
import {readsTables} from './rawSql';
import type {OrgDb, UnscopedDb} from './tables';

/** A full-text index has no columns to filter on. It yields only keys of the scoped `orders`. */
const UNOWNED = 'orderSearch';

/** Nodes that can hold no query, and so need no copying. */
const LEAVES = new Set<OperationNode['kind']>([
  'ColumnNode',
  'IdentifierNode',
  'OperatorNode',
  'PrimitiveValueListNode',
  'ReferenceNode',
  'TableNode',
  'ValueNode',
]);

const OWNER = ColumnNode.create('orgId');
const EQUALS = OperatorNode.create('=');

/**
 * A value that the planner cannot look at. PostgreSQL would take an organization that is not yet in
 * its statistics to have one row, and choose plans that read all of its rows for each of them.
 */
const unseen = (value: string): OperationNode =>
  RawNode.create(['(select ', ')'], [ValueNode.create(value)]);

type Query = SelectQueryNode | InsertQueryNode | UpdateQueryNode | DeleteQueryNode;

const QUERY_KINDS = /^(Select|Insert|Update|Delete)QueryNode$/;

function refuse(what: string): never {
  throw new Error(`${what} cannot be scoped to an organization.`);
}

/** The name by which a query refers to an owned table. Subqueries and CTEs are scoped on their own. */
function ownedName(
  source: OperationNode | undefined,
  ctes: readonly string[] = [],
): string | undefined {
  if (source && AliasNode.is(source) && IdentifierNode.is(source.alias)) {
    return ownedName(source.node, ctes) && source.alias.name;
  }
  if (source && RawNode.is(source) && readsTables(RawNode.create(['from ', ''], [source]), ctes)) {
    refuse('A table that is named in raw SQL');
  }
  if (!source || !TableNode.is(source)) {
    return undefined;
  }
  const {
    identifier: {name},
    schema,
  } = source.table;
  return name === UNOWNED || (!schema && ctes.includes(name)) ? undefined : name;
}

class OrgScopeTransformer extends OperationNodeTransformer {
  private orgId = '';
  /** The CTEs that a name at the present place can mean. */
  private ctes: readonly string[] = [];

  /** It runs to its end at once, so one instance, which is costly to make, serves every query. */
  scoped<T extends OperationNode>(query: T, orgId: string): T {
    if (!QUERY_KINDS.test(query.kind)) {
      refuse('A statement that is not a built select, insert, update or delete');
    }
    this.orgId = orgId;
    this.ctes = [];
    return this.transformNode(query);
  }

  override transformNode<T extends OperationNode | undefined>(node: T): T {
    return !node || LEAVES.has(node.kind) ? node : this.transformNodeImpl(node);
  }

  protected override transformRaw(node: RawNode): RawNode {
    return readsTables(node, this.ctes)
      ? refuse('Raw SQL that reads a table')
      : super.transformRaw(node);
  }

  protected override transformSelectQuery(node: SelectQueryNode): SelectQueryNode {
    return this.underCtes(node, query => this.filtered(super.transformSelectQuery(query)));
  }

  protected override transformUpdateQuery(node: UpdateQueryNode): UpdateQueryNode {
    return this.underCtes(node, query =>
      this.filtered(super.transformUpdateQuery(query), [query.table]),
    );
  }

  protected override transformDeleteQuery(node: DeleteQueryNode): DeleteQueryNode {
    return this.underCtes(node, query =>
      this.filtered(super.transformDeleteQuery(query), query.from.froms, query.using?.tables ?? []),
    );
  }

  protected override transformInsertQuery(node: InsertQueryNode): InsertQueryNode {
    return this.underCtes(node, query => this.owned(super.transformInsertQuery(query)));
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    if (node.joinType === 'RightJoin' || node.joinType === 'FullJoin') {
      refuse('A right or full join');
    }
    const join = super.transformJoin(node);
    const on = join.on && this.narrowed(join.on.on, [ownedName(join.table, this.ctes)]);
    return on ? {...join, on: OnNode.create(on)} : join;
  }

  /** A CTE's name means the CTE only after its definition, or within it if it is recursive. */
  private underCtes<T extends Query>(query: T, transform: (query: T) => T): T {
    if (!query.with) {
      return transform(query);
    }
    const outer = this.ctes;
    const expressions = query.with.expressions.map(cte => {
      const after = [...this.ctes, cte.name.table.table.identifier.name];
      this.ctes = query.with?.recursive ? after : this.ctes;
      const scoped = this.transformNode(cte);
      this.ctes = after;
      return scoped;
    });
    const scoped = transform({...query, with: undefined});
    this.ctes = outer;
    return {...scoped, with: {...query.with, expressions}};
  }

  private owned(insert: InsertQueryNode): InsertQueryNode {
    const {into, columns = [], values} = insert;
    if (!ownedName(into)) {
      return insert;
    }
    const given = columns.findIndex(({column}) => column.name === OWNER.column.name);
    if (!values || !ValuesNode.is(values)) {
      if (!values || columns.length === 0 || given >= 0) {
        refuse('An insert from a select that does not name its columns, or names orgId,');
      }
      // Without a where, SQLite takes the "on" of an "on conflict" for that of a join.
      const select = ['select given.*, ', ' from (', ') as given where true'];
      return {
        ...insert,
        columns: [...columns, OWNER],
        values: RawNode.create(select, [ValueNode.create(this.orgId), values]),
      };
    }
    const place = given < 0 ? columns.length : given;
    const rows = values.values.map(row =>
      PrimitiveValueListNode.is(row)
        ? PrimitiveValueListNode.create(row.values.toSpliced(place, 1, this.orgId))
        : ValueListNode.create(row.values.toSpliced(place, 1, ValueNode.create(this.orgId))),
    );
    return {
      ...insert,
      columns: columns.toSpliced(place, 1, OWNER),
      values: ValuesNode.create(rows),
    };
  }

  private filtered<T extends Exclude<Query, InsertQueryNode>>(
    query: T,
    written: readonly (OperationNode | undefined)[] = [],
    read: readonly OperationNode[] = query.from?.froms ?? [],
  ): T {
    const crossed = query.joins?.filter(join => !join.on).map(join => join.table) ?? [];
    const where = this.narrowed(query.where?.where, [
      ...written.map(table => ownedName(table)),
      ...[...read, ...crossed].map(table => ownedName(table, this.ctes)),
    ]);
    return where ? {...query, where: WhereNode.create(where)} : query;
  }

  private narrowed(
    condition: OperationNode | undefined,
    names: (string | undefined)[],
  ): OperationNode | undefined {
    let all: OperationNode | undefined = condition && ParensNode.create(condition);
    for (const name of names.filter(each => each !== undefined)) {
      const owner = ReferenceNode.create(OWNER, TableNode.create(name));
      const own = BinaryOperationNode.create(owner, EQUALS, unseen(this.orgId));
      all = all ? AndNode.create(own, all) : own;
    }
    return all;
  }
}

const transformer = new OrgScopeTransformer();

class OrgScopePlugin implements KyselyPlugin {
  readonly orgId: string;

  constructor(orgId: string) {
    this.orgId = orgId;
  }

  transformQuery: KyselyPlugin['transformQuery'] = ({node}) => transformer.scoped(node, this.orgId);

  transformResult: KyselyPlugin['transformResult'] = async ({result}) => result;
}

/** The organization to which a handle is scoped, if it is. */
export const ownerOf = <Tables>(db: Kysely<Tables>): string | undefined =>
  db.getExecutor().plugins.find(plugin => plugin instanceof OrgScopePlugin)?.orgId;

/**
 * A handle on which every table of every query, joins, subqueries and CTEs included, holds only one
 * organization's rows, and every inserted row becomes that organization's. What cannot be held to
 * that is refused with an error.
 */
export function scopeToOrg(db: UnscopedDb, orgId: string): OrgDb {
  return db.withPlugin(new OrgScopePlugin(orgId)) as unknown as OrgDb;
}
