import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {Button} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Plus} from '@/components/ui/icons';
import {useMe, useSyncNow} from '@/data/sessionHooks';
import {PendingInvites} from '@/screens/users/components/PendingInvites';
import {DraftPanel} from './components/DraftPanel';
import {Greeting, HomeTopBar} from './components/HomeTopBar';
import {ManagerHome} from './components/ManagerHome';
import {RequesterHome} from './components/RequesterHome';
import {TechnicianHome} from './components/TechnicianHome';

const HOMES = {requester: RequesterHome, technician: TechnicianHome, manager: ManagerHome};

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const RoleHome = HOMES[useMe().role];
  const wide = useWide();
  const add = {label: 'New request', onPress: (): void => navigation.navigate('NewRequest')};
  return (
    <PlantPage
      title="Home"
      masthead={<HomeTopBar>{wide && <Button look="white" icon={Plus} {...add} />}</HomeTopBar>}
      strip={null}
      onRefresh={syncNow}
      add={wide ? undefined : add}
    >
      <Greeting />
      <PendingInvites />
      <DraftPanel />
      <RoleHome />
    </PlantPage>
  );
}
