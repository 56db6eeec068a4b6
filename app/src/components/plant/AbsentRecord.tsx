import type {ReactElement} from 'react';
import type {Fetching} from '../../data/useMirrored';
import {Blank, LoadFailed} from '../ui/Blank';
import {Search} from '../ui/glyphs';
import {Placeholders} from '../ui/Placeholders';
import {PlantPage} from './PlantPage';

/** The page of an asset or plan that is on its way, could not be loaded, or does not exist. */
export function AbsentRecord({
  title,
  loading,
  error,
  refresh,
}: Fetching & {title: string}): ReactElement {
  return (
    <PlantPage title={title} onRefresh={refresh}>
      {loading ? (
        <Placeholders count={2} />
      ) : error ? (
        <LoadFailed message={error} onRetry={refresh} />
      ) : (
        <Blank glyph={Search} title={`${title} not found`} message="It may have been deleted." />
      )}
    </PlantPage>
  );
}
