import {type ReactElement, type ReactNode, useState} from 'react';
import {Button} from './Buttons';
import {Column} from './Flex';
import {SearchField} from './InputField';
import {OptionRow, type OptionRowProps} from './OptionRow';
import {Sheet} from './Sheet';

const AT_A_TIME = 30;

interface SearchSheetProps<T> {
  title: string;
  /** Left out where there are too few to need it. */
  search?: {label: string; value: string; autoFocus?: boolean; onChange(text: string): void};
  found: readonly T[];
  rowOf(item: T): Omit<OptionRowProps, 'onPress'>;
  /** Shown while nothing is found. */
  empty: ReactNode;
  onChoose(item: T): void;
  onClose(): void;
}

/** One tap chooses from a list that may be long. */
export function SearchSheet<T>({
  search,
  found,
  rowOf,
  empty,
  onChoose,
  ...sheet
}: SearchSheetProps<T>): ReactElement {
  const [opened, setOpened] = useState({text: search?.value, count: AT_A_TIME});
  const count = opened.text === search?.value ? opened.count : AT_A_TIME;
  return (
    <Sheet {...sheet} header={search && <SearchField solid {...search} />}>
      <Column gap="xs">
        {found.slice(0, count).map((item, place) => (
          <OptionRow
            key={place}
            {...rowOf(item)}
            onPress={() => {
              sheet.onClose();
              onChoose(item);
            }}
          />
        ))}
      </Column>
      {found.length === 0 && empty}
      {found.length > count && (
        <Button
          look="link"
          label={`Show more (${(found.length - count).toLocaleString()})`}
          onPress={() => setOpened({text: search?.value, count: count + AT_A_TIME})}
        />
      )}
    </Sheet>
  );
}
