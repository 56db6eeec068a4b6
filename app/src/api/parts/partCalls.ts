import type {Part, PartInput} from '@mmt/domain';
import type {Http} from '../Http';
import {RecordWriter} from '../RecordWriter';

export const partWriter = (http: Http): RecordWriter<Part, Partial<PartInput>> =>
  new RecordWriter(http, '/parts');
