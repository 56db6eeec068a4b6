import type {Asset, AssetInput, AssetPatch, MeterInput} from '@mmt/domain';
import {useState} from 'react';
import {assetWriter, sendMeterReading} from '@/api/assets/assetCalls';
import {useUserSession} from '@/data/sessionHooks';
import {assetDeleted, assetsSeen} from '@/redux/assetsSlice';

export interface AssetWrites {
  create(input: AssetInput): Promise<Asset>;
  change(id: string, patch: AssetPatch): Promise<Asset>;
  readMeter(id: string, reading: MeterInput): Promise<Asset>;
  /** Answers with the asset if it has orders, and so was archived instead. */
  remove(id: string): Promise<Asset | undefined>;
}

/** Each answer goes into the device's copy, so every list has it at once. */
export function useAssetWrites(): AssetWrites {
  const {client, store} = useUserSession();
  const [writer] = useState(() => assetWriter(client));
  const keep = (asset: Asset): Asset => {
    store.dispatch(assetsSeen([asset]));
    return asset;
  };
  return {
    create: input => writer.create(input).then(keep),
    change: (id, patch) => writer.change(id, patch).then(keep),
    readMeter: (id, reading) => sendMeterReading(client, id, reading).then(keep),
    async remove(id) {
      const archived = await writer.remove(id);
      store.dispatch(archived ? assetsSeen([archived]) : assetDeleted(id));
      return archived;
    },
  };
}
