import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function PlanListScreen(): ReactElement {
  return <PlantPage title="Preventive plans">{null}</PlantPage>;
}
