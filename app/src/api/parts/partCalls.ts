import type {Part, PartInput} from '@mmt/domain';
import type {ApiClient} from '../ApiClient';
import {RecordWriter} from '../RecordWriter';

export const partWriter = (client: ApiClient): RecordWriter<Part, Partial<PartInput>> =>
  new RecordWriter(client, '/parts');
