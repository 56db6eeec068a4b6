import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function AnalyticsScreen(): ReactElement {
  return <PlantPage title="Analytics">{null}</PlantPage>;
}
