import type {ReactElement} from 'react';
import {Chip, ChipCloud} from '@/components/ui/Chips';

const COMMON_MINUTES = ['15', '30', '60', '90'];

export function MinuteChips({onChoose}: {onChoose(minutes: string): void}): ReactElement {
  return (
    <ChipCloud>
      {COMMON_MINUTES.map(minutes => (
        <Chip key={minutes} label={`${minutes} min`} onPress={() => onChoose(minutes)} />
      ))}
    </ChipCloud>
  );
}
