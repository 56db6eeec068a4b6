import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function PartListScreen(): ReactElement {
  return <PlantPage title="Parts">{null}</PlantPage>;
}
