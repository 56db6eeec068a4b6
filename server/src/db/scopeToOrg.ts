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
import type {OrgDb, UnscopedDb} from './tables';

/** A full-text index has no columns to filter on. It yields only keys of the confined `orders`. */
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

/** The name by which a query refers to an owned table. Subqueries are confined on their own. */
function ownedName(source: OperationNode | undefined): string | undefined {
  if (source && AliasNode.is(source) && IdentifierNode.is(source.alias)) {
    return ownedName(source.node) && source.alias.name;
  }
  const name = source && TableNode.is(source) ? source.table.identifier.name : undefined;
  return name === UNOWNED ? undefined : name;
}

class Confiner extends OperationNodeTransformer {
  private orgId = '';

  /** It runs to its end at once, so one instance, which is costly to make, serves every query. */
  confined<T extends OperationNode>(query: T, orgId: string): T {
    this.orgId = orgId;
    return this.transformNode(query);
  }

  override transformNode<T extends OperationNode | undefined>(node: T): T {
    return !node || LEAVES.has(node.kind) ? node : this.transformNodeImpl(node);
  }

  protected override transformSelectQuery(node: SelectQueryNode): SelectQueryNode {
    return this.filtered(super.transformSelectQuery(node), []);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode): UpdateQueryNode {
    return this.filtered(super.transformUpdateQuery(node), node.table ? [node.table] : []);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode): DeleteQueryNode {
    return this.filtered(super.transformDeleteQuery(node), node.using?.tables ?? []);
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const on = join.on && this.narrowed(join.on.on, [join.table]);
    return on ? {...join, on: OnNode.create(on)} : join;
  }

  protected override transformInsertQuery(node: InsertQueryNode): InsertQueryNode {
    const insert = super.transformInsertQuery(node);
    const {into, columns = [], values} = insert;
    if (!ownedName(into)) {
      return insert;
    }
    if (!values || !ValuesNode.is(values)) {
      throw new Error('A confined insert takes a list of values.');
    }
    const given = columns.findIndex(({column}) => column.name === OWNER.column.name);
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

  private filtered<Query extends SelectQueryNode | UpdateQueryNode | DeleteQueryNode>(
    query: Query,
    targets: readonly OperationNode[],
  ): Query {
    const crossed = query.joins?.filter(join => !join.on).map(join => join.table) ?? [];
    const sources = [...targets, ...(query.from?.froms ?? []), ...crossed];
    const where = this.narrowed(query.where?.where, sources);
    return where ? {...query, where: WhereNode.create(where)} : query;
  }

  private narrowed(
    condition: OperationNode | undefined,
    sources: readonly OperationNode[],
  ): OperationNode | undefined {
    let all: OperationNode | undefined = condition && ParensNode.create(condition);
    for (const name of sources.flatMap(source => ownedName(source) ?? [])) {
      const owner = ReferenceNode.create(OWNER, TableNode.create(name));
      const own = BinaryOperationNode.create(owner, EQUALS, unseen(this.orgId));
      all = all ? AndNode.create(own, all) : own;
    }
    return all;
  }
}

const confiner = new Confiner();

class Confinement implements KyselyPlugin {
  readonly orgId: string;

  constructor(orgId: string) {
    this.orgId = orgId;
  }

  transformQuery: KyselyPlugin['transformQuery'] = ({node}) => confiner.confined(node, this.orgId);

  transformResult: KyselyPlugin['transformResult'] = async ({result}) => result;
}

/** The organization to which a handle is confined, if it is. */
export const ownerOf = <Tables>(db: Kysely<Tables>): string | undefined =>
  db.getExecutor().plugins.find(plugin => plugin instanceof Confinement)?.orgId;

/**
 * A handle on which every table of every query, joins and subqueries included, holds only one
 * organization's rows, and every inserted row becomes that organization's.
 */
export function scopeToOrg(db: UnscopedDb, orgId: string): OrgDb {
  return db.withPlugin(new Confinement(orgId)) as unknown as OrgDb;
}
