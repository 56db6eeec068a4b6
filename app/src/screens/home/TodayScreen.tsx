import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';
import {useMe, useWorkspace} from '../../data/workspaceHooks';
import {DraftPanel} from './components/DraftPanel';
import {Greeting, Masthead} from './components/Masthead';
import {ManagerHome} from './components/ManagerHome';
import {RequesterHome} from './components/RequesterHome';
import {TechnicianHome} from './components/TechnicianHome';

const HOMES = {requester: RequesterHome, technician: TechnicianHome, manager: ManagerHome};

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const RoleHome = HOMES[useMe().role];
  return (
    <PlantPage
      title="Home"
      masthead={<Masthead />}
      strip={null}
      onRefresh={() => void workspace.syncNow()}
      add={{label: 'New request', onPress: () => navigation.navigate('NewRequest')}}
    >
      <Greeting />
      <DraftPanel />
      <RoleHome />
    </PlantPage>
  );
}
