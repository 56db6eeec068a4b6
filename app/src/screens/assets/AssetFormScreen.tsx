import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function AssetFormScreen(): ReactElement {
  return <PlantPage title="Asset">{null}</PlantPage>;
}
