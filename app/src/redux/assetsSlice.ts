import type {Asset} from '@mmt/domain';
import {type Copy, pagesOf} from './copySlices';

export const shelvedAsset = (copy: Copy<Asset>, id: string): Asset | undefined =>
  pagesOf(copy)
    .flatMap(([, page]) => page)
    .find(asset => asset.id === id);
