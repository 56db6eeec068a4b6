import type {Part, PartInput} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {RecordWriter} from '@/api/RecordWriter';

export const partWriter = (client: ApiClient): RecordWriter<Part, Partial<PartInput>> =>
  new RecordWriter(client, '/parts');
