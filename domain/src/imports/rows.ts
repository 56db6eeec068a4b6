import type * as z from 'zod';
import {inviteInput, userPatch} from '../accounts/inputs';
import {assetPatch} from '../assets/schemas';
import {tagSkeleton} from '../assets/tags';
import {unmet} from '../errors';
import {instantField, priceField, textField} from '../fields';
import {LIMITS} from '../limits';
import {raiseInput, statusInput} from '../orders/inputs';
import {partKey, partPatch} from '../parts/schemas';
import {planPatch} from '../plans/schemas';
import type {Priority, Role} from '../vocabulary';
import {type Cell, matchKey, quoted} from './cells';
import type {FieldValues} from './fields';
import {intervalIn} from './intervals';
import type {ImportKind} from './kinds';
import {type Schedule, scheduleOf} from './schedules';
import type {WallClock} from './wallClock';
import {priorityNamed, roleNamed, yesOrNo} from './words';

type Replacing<Values, Fields> = Omit<Values, keyof Fields> & Fields;

/** What a row says, checked by the forms' rules as far as that needs none of the plant's records. */
export interface RowValues {
  assets: FieldValues<'assets'>;
  parts: Omit<FieldValues<'parts'>, 'priceUnit'>;
  users: Replacing<Omit<FieldValues<'users'>, 'lastName'>, {role?: Role}>;
  plans: Replacing<
    Omit<FieldValues<'plans'>, 'intervalUnit' | 'weekdays' | 'interval'>,
    Schedule & {title: string; checklist?: string[]; priority?: Priority}
  >;
  /** Its times are instants. */
  orders: Replacing<
    FieldValues<'orders'>,
    {title: string; createdAt: string; machineDown?: boolean}
  >;
}

interface Shaped<Values> {
  values: Values;
  /** Rows with the same key are about the same record. */
  identity?: {field: string; key: string};
  /** For a row that names no record: what it can be known again by, from the closest likeness on. */
  likeness?: unknown[][];
}

export interface FileRow<Values = object> extends Omit<Shaped<Values>, 'likeness'> {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Cell[];
  /** Digests of its `likeness`, which no other row of the file has. */
  keys: string[];
  /** An earlier row says the same. */
  repeat?: boolean;
  fault?: {field: string; message: string};
}

export interface RowContext {
  clock: WallClock;
  now: string;
  /** The heading of each field's column. */
  columns: Record<string, string>;
}

/** Throws the first rule that `input` breaks. */
export function checked<T>(schema: z.ZodType<T>, input: unknown, field?: string): T {
  const {data, error} = schema.safeParse(input);
  const [issue] = error?.issues ?? [];
  if (issue) {
    throw unmet(field ?? String(issue.path[0]), issue.message);
  }
  return data as T;
}

export const withoutEmpty = <T extends object>(values: T): T =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? '') !== '')) as T;

function meaningOf<T>(
  field: string,
  text: string | undefined,
  lookUp: (text: string) => T | undefined,
  such: string,
): T | undefined {
  const meaning = text === undefined ? undefined : lookUp(text);
  if (text !== undefined && meaning === undefined) {
    throw unmet(field, `${quoted(text)} is not understood here. Write ${such}.`);
  }
  return meaning;
}

function assetRow({
  oldId,
  tag = oldId,
  ...rest
}: FieldValues<'assets'>): Shaped<RowValues['assets']> {
  const values = {...rest, tag, oldId: oldId === tag ? undefined : oldId};
  checked(assetPatch, {...values, status: undefined});
  if (tag) {
    return {values, identity: {field: 'tag', key: tagSkeleton(tag)}};
  }
  const {name, location, model, serial} = values;
  const traits = [name, location, model, serial].map(text => matchKey(text ?? ''));
  return {values, likeness: [traits, traits.slice(0, 2)]};
}

function partRow(
  {priceUnit, ...cells}: FieldValues<'parts'>,
  {columns}: RowContext,
): Shaped<RowValues['parts']> {
  // SAP prices small parts by the hundred. Elsewhere "Price/unit" heads the cost itself.
  const units = (columns.priceUnit !== columns.unitCost && priceUnit) || 1;
  const {unitCost} = cells;
  const values =
    unitCost && units !== 1 ? {...cells, unitCost: Number((unitCost / units).toFixed(4))} : cells;
  const {partNumber, name = partNumber ? undefined : ''} = values;
  checked(partPatch, {...values, name});
  return {values, identity: {field: partNumber ? 'partNumber' : 'name', key: partKey(values)}};
}

function userRow({lastName = '', ...cells}: FieldValues<'users'>): Shaped<RowValues['users']> {
  const first = cells.name ?? '';
  // Either column may hold the whole name.
  const name = first.endsWith(` ${lastName}`)
    ? first
    : `${lastName.startsWith(`${first} `) ? '' : first} ${lastName}`.trim();
  const role = meaningOf('role', cells.role, roleNamed, 'Requester, Technician or Manager');
  const email = cells.email && checked(inviteInput.shape.email, cells.email, 'email');
  checked(userPatch, {...cells, name: email && !name ? undefined : name, role});
  return {
    values: {...cells, name, role, email},
    identity: email ? {field: 'email', key: `@${email}`} : {field: 'name', key: matchKey(name)},
  };
}

function machineOf({asset, assetTag}: {asset?: string; assetTag?: string}): string[] {
  if (!asset && !assetTag) {
    throw unmet('asset', 'This row names no machine. Give its tag or its name.');
  }
  return [asset, assetTag].map(text => matchKey(text ?? ''));
}

function planRow(
  {intervalUnit, weekdays, title = '', ...cells}: FieldValues<'plans'>,
  {clock, now, columns}: RowContext,
): Shaped<RowValues['plans']> {
  const key = JSON.stringify([machineOf(cells), matchKey(title)]);
  const interval = meaningOf(
    'interval',
    cells.interval ?? intervalUnit,
    text => intervalIn(text, intervalUnit ?? columns.interval),
    'an interval such as Weekly, 14 days, 3 months or 500 h',
  );
  const values = {
    ...cells,
    title,
    ...scheduleOf(interval, {...cells, weekdays}, clock.show(now).slice(0, 10)),
    checklist: cells.checklist?.split('\n').flatMap(line => line.trim() || []),
    priority: meaningOf('priority', cells.priority, priorityNamed, 'Low, Medium, High or Critical'),
  };
  checked(planPatch, interval ?? {}, 'interval');
  checked(planPatch, {...values, nextDueAt: cells.nextDueAt && clock.instantOf(cells.nextDueAt)});
  return {values, identity: {field: 'title', key}};
}

/** A text that is too long for a title gives it its start, and is kept whole in the description. */
function titled({title = '', description}: FieldValues<'orders'>): [string, string | undefined] {
  const fits = title.length >= LIMITS.titleMin && title.length <= LIMITS.titleMax;
  if (fits) {
    return [title, description];
  }
  const whole = [title, description].filter(Boolean).join('\n\n');
  const line = whole.replace(/\s+/g, ' ');
  const start = line.slice(0, LIMITS.titleMax).replace(/[\uD800-\uDBFF]$/, '');
  return [start.trim(), whole];
}

const costField = priceField('Cost').optional();
const referenceField = textField('Reference', 1, LIMITS.name).optional();

function orderRow(
  {number, ...cells}: FieldValues<'orders'>,
  {clock, now, columns}: RowContext,
): Shaped<RowValues['orders']> {
  const machine = machineOf(cells);
  const [title, description] = titled(cells);
  checked(raiseInput.shape.title, title, columns.title ? 'title' : 'description');
  checked(raiseInput.shape.description, description, cells.description ? 'description' : 'title');
  checked(statusInput.shape.note, cells.resolutionNote, 'resolutionNote');
  checked(costField, cells.cost, 'cost');
  checked(referenceField, cells.reference, 'reference');

  const [began, ended] = (['createdAt', 'resolvedAt'] as const).map(field => {
    const time = cells[field] && checked(instantField, clock.instantOf(cells[field]), field);
    if (time && time > now) {
      throw unmet(field, `${cells[field]} is in the future, and only finished work is imported.`);
    }
    return time;
  });
  const createdAt = began ?? ended;
  if (!createdAt) {
    throw unmet(columns.createdAt ? 'createdAt' : 'resolvedAt', 'This row has no date.');
  }
  const early = ended !== undefined && ended < createdAt;
  if (early && cells.resolvedAt !== clock.show(createdAt).slice(0, 10)) {
    throw unmet(
      'resolvedAt',
      `${cells.resolvedAt} is before it was created, on ${cells.createdAt}.`,
    );
  }

  const machineDown = meaningOf('machineDown', cells.machineDown, yesOrNo, 'Yes or No');
  const resolvedAt = early ? createdAt : ended;
  const values = {...cells, number, title, description, createdAt, resolvedAt, machineDown};
  const said = [title, description, cells.resolutionNote, cells.cost ?? 0, machineDown ?? false];
  return cells.reference
    ? {values, identity: {field: 'reference', key: cells.reference}}
    : {values, likeness: [[machine, cells.createdAt, cells.resolvedAt, said]]};
}

type ShapeRow = (cells: object, context: RowContext) => Shaped<object>;

/** From a row's cells to what it says. Each throws the row's first problem. */
export const SHAPE_ROW: Record<ImportKind, ShapeRow> = {
  assets: assetRow,
  parts: partRow,
  users: userRow,
  plans: planRow,
  orders: orderRow,
};
