import {canTakeWork, matchesSearch, type UserRecord} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Caption} from '@/components/ui/AppText';
import {SearchField} from '@/components/ui/InputField';
import {OptionRow} from '@/components/ui/OptionRow';
import {Avatar} from '@/components/ui/Pill';
import {useUsers} from '@/data/directoryHooks';
import {useOverview} from '@/data/overviewHooks';
import {counted, dotted} from '@/format/words';

const SEARCH_FROM = 9;
const MOST_SHOWN = 40;

interface CrewListProps {
  /** Given, the rows are ticks. Otherwise one tap decides. */
  chosen?: string[];
  disabled?: boolean;
  onPress(user: UserRecord): void;
}

/** Everyone who can take work, technicians first, each with how much they already have. */
export function CrewList({chosen, disabled, onPress}: CrewListProps): ReactElement {
  const [search, setSearch] = useState('');
  const load = useOverview()?.load;
  const isChosen = ({id}: UserRecord): boolean | undefined => chosen?.includes(id);
  const crew = useUsers()
    // Someone who is deactivated while ticked stays, so that they can be unticked.
    .members.filter(user => canTakeWork(user) || isChosen(user))
    .sort((a, b) => Number(a.role === 'manager') - Number(b.role === 'manager'));
  const found = crew.filter(user => !search || isChosen(user) || matchesSearch(user.name, search));
  const shown = found.filter((user, place) => place < MOST_SHOWN || isChosen(user));
  const loadText = (id: string): string | undefined =>
    load && (load[id] ? counted(load[id], 'active job') : 'No active jobs');
  return (
    <>
      {crew.length >= SEARCH_FROM && (
        <SearchField solid label="Search technicians" value={search} onChange={setSearch} />
      )}
      {shown.map(user => (
        <OptionRow
          key={user.id}
          label={user.name}
          detail={dotted(loadText(user.id), user.role === 'manager' && 'Manager')}
          leading={<Avatar name={user.name} />}
          checked={isChosen(user)}
          disabled={disabled}
          onPress={() => onPress(user)}
        />
      ))}
      {found.length > shown.length && (
        <Caption centred>
          Type to search {(found.length - shown.length).toLocaleString()} more.
        </Caption>
      )}
    </>
  );
}
