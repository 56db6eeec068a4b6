import type {ReactElement} from 'react';
import {Chip, ChipCloud} from './Chips';

interface QuickAnswersProps {
  answers: readonly string[];
  disabled?: boolean;
  onChoose(answer: string): void;
}

/** Common answers, as chips that spare typing them. */
export function QuickAnswers({answers, disabled, onChoose}: QuickAnswersProps): ReactElement {
  return (
    <ChipCloud>
      {answers.map(answer => (
        <Chip key={answer} label={answer} disabled={disabled} onPress={() => onChoose(answer)} />
      ))}
    </ChipCloud>
  );
}
