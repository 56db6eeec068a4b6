import type {Asset} from '../assets/schemas';
import {recordSearch} from '../lists/recordSearch';

interface SearchedPlan {
  title: string;
  asset?: Pick<Asset, 'name' | 'tag' | 'location'>;
  technicianName?: string | null;
}

export const planSearch = recordSearch<SearchedPlan>(({title, asset, technicianName}) =>
  [title, asset?.name, asset?.tag, asset?.location, technicianName].join('\n'),
);
