import {canTakeWork} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {CrewList} from '@/components/plant/triage/CrewList';
import {Button} from '@/components/ui/Buttons';
import {toggled} from '@/components/ui/ChoiceSheet';
import {FieldFrame, FieldNote} from '@/components/ui/FieldFrame';
import {UserPlus} from '@/components/ui/icons';
import {useUsers} from '@/data/directoryHooks';

interface AssigneesFieldProps {
  chosen: string[];
  error?: string;
  onChange(ids: string[]): void;
}

export function AssigneesField({chosen, error, onChange}: AssigneesFieldProps): ReactElement {
  const navigation = useNavigation();
  const staffed = useUsers().members.some(user => canTakeWork(user) && user.role === 'technician');
  return (
    <FieldFrame label="Technicians" required>
      <FieldNote error={error} />
      <CrewList chosen={chosen} onPress={({id}) => onChange(toggled(chosen, id))} />
      {!staffed && (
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
