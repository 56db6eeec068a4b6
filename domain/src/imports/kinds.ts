export const IMPORT_KINDS = ['assets', 'parts', 'users', 'plans', 'orders'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export type ExportKind = ImportKind | 'logs' | 'usages' | 'downtime';

export const FILE_FORMATS = ['xlsx', 'csv'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const IMPORT_LIMITS = {
  rows: 100_000,
  megabytes: 25,
  unpackedMegabytes: 200,
  problemsShown: 200,
  rowsShown: 5,
} as const;
