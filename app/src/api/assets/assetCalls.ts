import type {Asset, AssetPatch, MeterInput, Page} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {RecordWriter} from '@/api/RecordWriter';

export const assetWriter = (client: ApiClient): RecordWriter<Asset, AssetPatch> =>
  new RecordWriter(client, '/assets');

export const sendMeterReading = (client: ApiClient, id: string, data: MeterInput): Promise<Asset> =>
  client.call({method: 'POST', url: `/assets/${id}/meter`, data});

export const askForTag = (client: ApiClient, tag: string): Promise<Page<Asset>> =>
  client.call({url: '/assets', params: {tag}});
