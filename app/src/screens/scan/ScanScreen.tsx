import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function ScanScreen(): ReactElement {
  return <PlantPage title="Scan">{null}</PlantPage>;
}
