import {canTakeWork, matchesSearch} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {toggled} from '@/components/ui/ChoiceSheet';
import {FieldFrame, FieldNote} from '@/components/ui/FieldFrame';
import {UserPlus} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Avatar} from '@/components/ui/Pill';
import {SearchField} from '@/components/ui/InputField';
import {useUsers, useOverview} from '@/data/directoryHooks';
import {counted} from '@/format/words';

const SEARCH_FROM = 9;

interface CrewFieldProps {
  chosen: string[];
  error?: string;
  onChange(ids: string[]): void;
}

/** Everyone who can take work, technicians first, each with how much they already have. */
export function AssigneesField({chosen, error, onChange}: CrewFieldProps): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const load = useOverview()?.load;
  const crew = useUsers()
    // Someone who is deactivated while ticked stays, so that they can be unticked.
    .members.filter(member => canTakeWork(member) || chosen.includes(member.id))
    .sort((a, b) => Number(a.role === 'manager') - Number(b.role === 'manager'));
  const loadText = (id: string): string | undefined =>
    load && (load[id] ? counted(load[id], 'active job') : 'No active jobs');
  return (
    <FieldFrame label="Technicians" required>
      <FieldNote error={error} />
      {crew.length >= SEARCH_FROM && (
        <SearchField solid label="Search technicians" value={search} onChange={setSearch} />
      )}
      {crew
        .filter(({id, name}) => chosen.includes(id) || matchesSearch(name, search))
        .map(({id, name, role}) => (
          <OptionRow
            key={id}
            label={name}
            detail={[loadText(id), role === 'manager' && 'Manager'].filter(Boolean).join(' · ')}
            leading={<Avatar name={name} />}
            checked={chosen.includes(id)}
            onPress={() => onChange(toggled(chosen, id))}
          />
        ))}
      {crew.every(member => member.role === 'manager') && (
        <Button
          look="link"
          label="Invite a technician"
          icon={UserPlus}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </FieldFrame>
  );
}
