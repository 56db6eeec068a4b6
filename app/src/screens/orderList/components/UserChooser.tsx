import {recordSearch, type UserRecord, type UserSummary} from '@mmt/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {SearchSheet} from '@/components/ui/SearchSheet';
import {useCopy} from '@/data/copyHooks';
import {byName} from '@/data/directoryHooks';
import {useSearch} from '@/data/useSearch';

interface UserChooserProps {
  chosenId?: string;
  onChoose(id: string): void;
  onClose(): void;
}

const SEARCH_FROM = 9;

const userSearch = recordSearch((user: UserSummary) => user.name);

/** Only a manager's device knows. */
function whyNoWork(user: UserSummary | UserRecord): string | undefined {
  if (!('role' in user)) {
    return undefined;
  }
  return user.role === 'requester' ? 'Requester' : user.active ? undefined : 'Deactivated';
}

/** Those who take work come first. The rest follow, since any of them may have had jobs before. */
export function UserChooser({chosenId, onChoose, onClose}: UserChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const {items} = useCopy('users');
  const users = useMemo(
    () => [...items].sort((a, b) => Number(!whyNoWork(b)) - Number(!whyNoWork(a)) || byName(a, b)),
    [items],
  );
  const found = useSearch(userSearch, users, search);
  return (
    <SearchSheet
      title="Assignee"
      search={
        users.length < SEARCH_FROM
          ? undefined
          : {label: 'Search by name', value: search, onChange: setSearch}
      }
      found={found}
      rowOf={user => ({label: user.name, detail: whyNoWork(user), checked: user.id === chosenId})}
      empty={
        <AppText quiet centred>
          No one has that name.
        </AppText>
      }
      onChoose={user => onChoose(user.id)}
      onClose={onClose}
    />
  );
}
