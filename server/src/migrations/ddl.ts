import type {Engine} from '@/db/engine';
import type {OrgContext} from '@/db/orgContext';
import type {UnscopedDb} from '@/db/tables';

type Columns = Record<string, string>;
type CreateTable = (name: string, key: string, columns: Columns, ...rules: string[]) => string;

/** What SQLite and PostgreSQL spell differently in a schema. */
export interface Ddl extends Pick<Engine, 'kind'>, Pick<Engine['ddl'], 'searchTable'> {
  text: string;
  maybeText: string;
  table: CreateTable;
  /** A table whose rows belong to an organization, and whose key starts with `orgId`. */
  owned: CreateTable;
}

/** One feature's share of a migration. All statements run before the first `fill`. */
export interface Upgrade {
  statements(ddl: Ddl): string[];
  /** Derives what the new columns and tables hold for an organization's existing data. */
  fill?(org: OrgContext, db: UnscopedDb): Promise<void>;
}

export const int = 'integer not null';
export const big = 'bigint not null';
export const decimal = 'numeric not null';
export const flag = 'smallint not null';

export const ofOrder = 'foreign key ("orgId", number) references orders ("orgId", number)';
export const ofAsset = 'foreign key ("orgId", "assetId") references assets ("orgId", id)';

const quoted = (names: string): string => names.replace(/\w+/g, '"$&"');

const fieldsOf = (columns: Columns): string[] =>
  Object.entries(columns).map(([column, type]) => `"${column}" ${type}`);

export const addColumns = (table: string, columns: Columns): string[] =>
  fieldsOf(columns).map(field => `alter table "${table}" add column ${field}`);

export const index = (table: string, name: string, columns: string, where = ''): string =>
  `create index "${table}_${name}" on "${table}" (${quoted(columns)}) ${where}`;

export const unique = (...parts: Parameters<typeof index>): string =>
  index(...parts).replace('create', 'create unique');

export function ddlOf({kind, ddl: {text: maybeText, tableOptions, searchTable}}: Engine): Ddl {
  const text = `${maybeText} not null`;
  const table: CreateTable = (name, key, columns, ...rules) => {
    const parts = [...fieldsOf(columns), `primary key (${quoted(key)})`, ...rules];
    return `create table "${name}" (${parts.join(', ')}) ${tableOptions}`;
  };
  const orgId = `${text} references organizations on delete cascade`;
  const owned: CreateTable = (name, key, columns, ...rules) =>
    table(name, `orgId, ${key}`, {orgId, ...columns}, ...rules);
  return {kind, searchTable, text, maybeText, table, owned};
}
