import type {ReactElement} from 'react';
import {SettingsScreen as PlainSettings} from '@/screens/settings/SettingsScreen';
import {FaultSwitch} from './FaultSwitch';

export function SettingsScreen(): ReactElement {
  return (
    <PlainSettings>
      <FaultSwitch />
    </PlainSettings>
  );
}
