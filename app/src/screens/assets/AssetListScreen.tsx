import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function AssetListScreen(): ReactElement {
  return <PlantPage title="Assets">{null}</PlantPage>;
}
