import type {ReactElement} from 'react';
import {IconTile} from '@/components/ui/AppIcon';
import {Column} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import type {MenuEntry} from './menuEntries';

export function OverflowMenu({
  entries,
  onClose,
}: {
  entries: MenuEntry[];
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title="More" onClose={onClose}>
      <Column gap="xs">
        {entries.map(({name, label, icon, open}) => (
          <OptionRow
            key={name}
            label={label}
            leading={<IconTile shape={icon} />}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
