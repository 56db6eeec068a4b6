import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';

export function InviteScreen(): ReactElement {
  return <PlantPage title="Invite">{null}</PlantPage>;
}
