import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function PeopleScreen(): ReactElement {
  return <PlantPage title="Users">{null}</PlantPage>;
}
