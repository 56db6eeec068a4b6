import {idField} from '@mmt/domain';
import * as z from 'zod';

// Apart from the lists that they belong to, so that the report thread need not load zod.
export const stopPlace = z.tuple([z.int(), idField]);
export const rowPlace = z.tuple([z.iso.datetime(), z.int32()]);
