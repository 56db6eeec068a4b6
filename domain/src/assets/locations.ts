import {locationKey} from '../lists';
import type {PlantLocation} from './schemas';

let collator: Intl.Collator | undefined;

/** "Line 2" comes before "Line 10". */
export const compareLocations = (a: string, b: string): number =>
  (collator ??= new Intl.Collator('en', {numeric: true})).compare(a, b);

/** The places of these assets in order, each in its commonest spelling. */
export function locationsOf(assets: readonly {location: string}[]): PlantLocation[] {
  const spellings = new Map<string, number>();
  assets.forEach(({location}) => spellings.set(location, (spellings.get(location) ?? 0) + 1));
  const places = new Map<string, PlantLocation>();
  for (const [location, count] of [...spellings].sort(([, a], [, b]) => b - a)) {
    const place = places.get(locationKey(location)) ?? {location, count: 0};
    places.set(locationKey(location), {...place, count: place.count + count});
  }
  places.delete('');
  return [...places].sort(([a], [b]) => compareLocations(a, b)).map(([, place]) => place);
}
