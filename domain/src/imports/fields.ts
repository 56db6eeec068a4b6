import type {ImportKind} from './kinds';

export interface ImportField {
  /** Also its heading in our own exports. */
  label: string;
  /** Text, unless it says otherwise. A code is text that identifies something. */
  type?: 'code' | 'number' | 'date';
  /** The file needs this column, or else the one that is named here. */
  required?: true | string;
  /** It only adds to what that field's column says. */
  helps?: string;
}

const OF_MACHINE = {
  asset: {label: 'Asset', type: 'code', required: true},
  assetTag: {label: 'Asset’s tag or ID', type: 'code', helps: 'asset'},
} as const;

const STATUS_LABEL = 'Status, for new rows';

const FIELDS = {
  assets: {
    name: {label: 'Name', required: 'tag'},
    tag: {label: 'Tag', type: 'code'},
    oldId: {label: 'ID, for rows with no tag', type: 'code', helps: 'tag'},
    location: {label: 'Location'},
    model: {label: 'Model'},
    serial: {label: 'Serial'},
    notes: {label: 'Notes'},
    status: {label: STATUS_LABEL, helps: 'name'},
  },
  parts: {
    name: {label: 'Name', required: 'partNumber'},
    partNumber: {label: 'Part number', type: 'code'},
    unit: {label: 'Unit'},
    unitCost: {label: 'Unit cost', type: 'number'},
    priceUnit: {label: 'Units that the cost is for', type: 'number', helps: 'unitCost'},
  },
  users: {
    email: {label: 'E-mail'},
    name: {label: 'Name', required: 'email'},
    lastName: {label: 'Last name', helps: 'name'},
    role: {label: 'Role'},
    hourlyRate: {label: 'Hourly rate', type: 'number'},
    status: {label: STATUS_LABEL, helps: 'email'},
  },
  plans: {
    ...OF_MACHINE,
    title: {label: 'Title', required: true},
    interval: {label: 'Interval'},
    intervalUnit: {label: 'Interval’s unit', helps: 'interval'},
    weekdays: {label: 'Day of the week', helps: 'interval'},
    nextDueAt: {label: 'Next due', type: 'date'},
    nextDueHours: {label: 'Due at meter reading', type: 'number'},
    checklist: {label: 'Checklist'},
    technician: {label: 'Technician'},
    priority: {label: 'Priority'},
    leadDays: {label: 'Lead days', type: 'number'},
    status: {label: STATUS_LABEL, helps: 'asset'},
  },
  orders: {
    ...OF_MACHINE,
    title: {label: 'Title', required: 'description'},
    description: {label: 'Description'},
    createdAt: {label: 'Created', type: 'date', required: 'resolvedAt'},
    resolvedAt: {label: 'Resolved', type: 'date'},
    resolutionNote: {label: 'Resolution note'},
    cost: {label: 'Cost', type: 'number'},
    machineDown: {label: 'Machine down'},
    reference: {label: 'Reference', type: 'code'},
    number: {label: 'Number', helps: 'reference'},
    status: {label: STATUS_LABEL, helps: 'asset'},
  },
} as const;

export type FieldName<Kind extends ImportKind> = keyof (typeof FIELDS)[Kind];

/** A row's cells once they are read. An empty one is left out, and a date is as `dateIn` gives it. */
export type FieldValues<Kind extends ImportKind> = {
  [Name in FieldName<Kind>]?: (typeof FIELDS)[Kind][Name] extends {type: 'number'}
    ? number
    : string;
};

export const IMPORT_FIELDS: Record<ImportKind, Record<string, ImportField>> = FIELDS;

/** The labels of a kind's fields, without those that only add to another. */
export const mainLabels = (kind: ImportKind): string[] =>
  Object.values(IMPORT_FIELDS[kind]).flatMap(({label, helps}) => (helps ? [] : label));

/** The fields that cannot do without the column that they lack. */
export const missingColumns = (kind: ImportKind, columns: Record<string, unknown>): string[] =>
  Object.entries(IMPORT_FIELDS[kind])
    .filter(([name, {required}]) => required && !(name in columns || String(required) in columns))
    .map(([name]) => name);
