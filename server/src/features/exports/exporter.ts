import type {Actor, Cell, Page} from '@mmt/domain';
import type * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import type {SheetColumn} from './workbook';

export interface ExportColumn<Item> extends SheetColumn {
  /** In a column of times, it gives an instant. */
  cell(item: Item): Cell | null | undefined;
}

export type PageReader<Query, Item> = (
  org: OrgContext,
  query: Query,
  asker: {actor: Actor; now: string},
) => Promise<Page<Item>>;

/** A list as a file. Where the import has a field, the column is headed with its label. */
export interface Exporter<Query extends z.ZodObject = z.ZodObject, Item = unknown> {
  /** That of the list's own route. */
  query: Query;
  page: PageReader<z.infer<Query>, Item>;
  columns: ExportColumn<NoInfer<Item>>[];
}

/** Checks that a list's parts fit together, after which the routes need not know its types. */
export const exporter = <Query extends z.ZodObject, Item>(list: Exporter<Query, Item>): Exporter =>
  list as unknown as Exporter;

export const capitalized = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');

export const MACHINE_COLUMNS: ExportColumn<{
  asset?: {tag: string; name: string; location: string};
}>[] = [
  {heading: 'Asset', cell: ({asset}) => asset?.tag},
  {heading: 'Asset name', cell: ({asset}) => asset?.name},
  {heading: 'Location', cell: ({asset}) => asset?.location},
];
