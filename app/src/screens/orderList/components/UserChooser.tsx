import {recordSearch, type UserRecord, type UserSummary} from '@mmt/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Column} from '@/components/ui/Flex';
import {SearchField} from '@/components/ui/InputField';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {useCopy} from '@/data/copyHooks';
import {byName} from '@/data/directoryHooks';
import {useSearch} from '@/data/useSearch';

const SEARCH_FROM = 9;
const MOST_SHOWN = 40;

const userSearch = recordSearch((user: UserSummary) => user.name);

/** Only a manager's device knows. */
function whyNoWork(user: UserSummary | UserRecord): string | undefined {
  if (!('role' in user)) {
    return undefined;
  }
  return user.role === 'requester' ? 'Requester' : user.active ? undefined : 'Deactivated';
}

/** Those who take work come first. The rest follow, since any of them may have had jobs before. */
export function UserChooser({
  title,
  chosenId,
  onChoose,
  onClose,
}: {
  title: string;
  chosenId?: string;
  onChoose(id: string): void;
  onClose(): void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const {items} = useCopy('users');
  const users = useMemo(
    () => [...items].sort((a, b) => Number(!whyNoWork(b)) - Number(!whyNoWork(a)) || byName(a, b)),
    [items],
  );
  const found = useSearch(userSearch, users, search);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        users.length >= SEARCH_FROM && (
          <SearchField solid label="Search by name" value={search} onChange={setSearch} />
        )
      }
    >
      <Column gap="xs">
        {found.slice(0, MOST_SHOWN).map(user => (
          <OptionRow
            key={user.id}
            label={user.name}
            detail={whyNoWork(user)}
            checked={user.id === chosenId}
            onPress={() => {
              onClose();
              onChoose(user.id);
            }}
          />
        ))}
      </Column>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <AppText kind="meta" quiet centred>
          {found.length === 0
            ? 'No one has that name.'
            : `Type to search ${(found.length - MOST_SHOWN).toLocaleString()} more.`}
        </AppText>
      )}
    </Sheet>
  );
}
