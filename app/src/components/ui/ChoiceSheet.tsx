import {type ReactElement, useState} from 'react';
import {Column} from './Flex';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

export interface Choice<T extends string> {
  value: T;
  label: string;
}

interface ChoiceSheetProps<T extends string> {
  title: string;
  choices: readonly Choice<T>[];
  chosen: readonly T[];
  /** Several can be ticked, and Apply confirms them. Otherwise one tap chooses. */
  many?: boolean;
  onChoose(values: T[]): void;
  onClose(): void;
}

export function ChoiceSheet<T extends string>({
  title,
  choices,
  chosen,
  many,
  onChoose,
  onClose,
}: ChoiceSheetProps<T>): ReactElement {
  const [ticked, setTicked] = useState([...chosen]);
  const finish = (values: T[]): void => {
    onClose();
    onChoose(values);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      confirm={many ? {label: 'Apply', onPress: () => finish(ticked)} : undefined}
      dismiss={{label: 'Reset', onPress: () => finish([])}}
    >
      <Column gap="xs">
        {choices.map(({value, label}) => (
          <OptionRow
            key={value}
            label={label}
            checked={ticked.includes(value)}
            onPress={() => (many ? setTicked(toggled(ticked, value)) : finish([value]))}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export const toggled = <T,>(list: readonly T[], item: T): T[] =>
  list.includes(item) ? list.filter(each => each !== item) : [...list, item];
