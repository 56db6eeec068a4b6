import type {ReactElement} from 'react';
import type {Fetching} from '@/data/fetchingOf';
import {EmptyView, LoadState} from '@/components/ui/EmptyView';
import {Search} from '@/components/ui/icons';
import {PlantPage} from './PlantPage';

/** The page of an asset or plan that is on its way, could not be loaded, or does not exist. */
export function MissingRecord({title, ...fetching}: Fetching & {title: string}): ReactElement {
  return (
    <PlantPage title={title} onRefresh={fetching.refresh}>
      <LoadState {...fetching} cards={2}>
        <EmptyView icon={Search} title={`${title} not found`} message="It may have been deleted." />
      </LoadState>
    </PlantPage>
  );
}
