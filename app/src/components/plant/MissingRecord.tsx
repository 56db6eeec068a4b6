import type {ReactElement} from 'react';
import type {Fetching} from '@/data/fetchingOf';
import {EmptyView, LoadFailed} from '@/components/ui/EmptyView';
import {Search} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {PlantPage} from './PlantPage';

/** The page of an asset or plan that is on its way, could not be loaded, or does not exist. */
export function MissingRecord({
  title,
  loading,
  error,
  refresh,
}: Fetching & {title: string}): ReactElement {
  return (
    <PlantPage title={title} onRefresh={refresh}>
      {loading ? (
        <SkeletonCards count={2} />
      ) : error ? (
        <LoadFailed message={error} onRetry={refresh} />
      ) : (
        <EmptyView icon={Search} title={`${title} not found`} message="It may have been deleted." />
      )}
    </PlantPage>
  );
}
