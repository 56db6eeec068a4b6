import type {Asset, AssetPatch, MeterInput, Page} from '@mmt/domain';
import type {Http} from '../Http';
import {RecordWriter} from '../RecordWriter';

export const assetWriter = (http: Http): RecordWriter<Asset, AssetPatch> =>
  new RecordWriter(http, '/assets');

export const sendMeterReading = (http: Http, id: string, data: MeterInput): Promise<Asset> =>
  http.call({method: 'POST', url: `/assets/${id}/meter`, data});

export const askForTag = (http: Http, tag: string): Promise<Page<Asset>> =>
  http.call({url: '/assets', params: {tag}});
