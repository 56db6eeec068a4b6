import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {LocationPosters} from './LocationPosters';
import {MachinePoster} from './MachinePoster';

export function PostersScreen({navigation, route}: PushedProps<'Posters'>): ReactElement {
  const {assetId, location = ''} = route.params ?? {};
  return assetId ? (
    <MachinePoster assetId={assetId} />
  ) : (
    <LocationPosters
      location={location}
      onLocation={chosen => navigation.setParams({location: chosen || undefined})}
    />
  );
}
