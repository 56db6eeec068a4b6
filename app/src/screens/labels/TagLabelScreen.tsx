import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function TagLabelScreen(): ReactElement {
  return <PlantPage title="Print tag">{null}</PlantPage>;
}
