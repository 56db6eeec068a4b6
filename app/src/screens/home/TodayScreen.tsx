import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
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
  return (
    <PlantPage
      title="Home"
      masthead={<HomeTopBar />}
      strip={null}
      onRefresh={syncNow}
      add={{label: 'New request', onPress: () => navigation.navigate('NewRequest')}}
    >
      <Greeting />
      <PendingInvites />
      <DraftPanel />
      <RoleHome />
    </PlantPage>
  );
}
