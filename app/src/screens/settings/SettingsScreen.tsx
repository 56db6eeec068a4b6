import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function SettingsScreen(): ReactElement {
  return <PlantPage title="Settings">{null}</PlantPage>;
}
