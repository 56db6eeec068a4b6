import type {Asset, AssetPatch, MeterInput} from '@mmt/domain';
import type {Http} from '../Http';
import {RecordWriter} from '../RecordWriter';

export const assetWriter = (http: Http): RecordWriter<Asset, AssetPatch> =>
  new RecordWriter(http, '/assets');

export const sendMeterReading = (http: Http, id: string, data: MeterInput): Promise<Asset> =>
  http.call({method: 'POST', url: `/assets/${id}/meter`, data});
