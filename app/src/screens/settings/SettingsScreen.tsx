import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {CloudUpload} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Avatar} from '@/components/ui/Pill';
import {Facts, Section} from '@/components/ui/Section';
import {useQueued} from '@/data/queueHooks';
import {useMe, useMoney, useOrganization, useUserSession} from '@/data/sessionHooks';
import {capitalized, counted} from '@/format/words';
import {NameSheet} from './components/NameSheet';
import {NotificationToggles} from './components/NotificationToggles';
import {WaysOut} from './components/WaysOut';

export function SettingsScreen({children}: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const {address} = useUserSession().client;
  const me = useMe();
  const money = useMoney();
  const {name, currency, timeZone} = useOrganization();
  const unsent = useQueued().length;
  const [renaming, setRenaming] = useState(false);

  return (
    <PlantPage narrow needsConnection title="Settings">
      <GlassPanel>
        <OptionRow
          flush
          label={me.name}
          detail={me.email}
          leading={<Avatar name={me.name} size={48} />}
          onPress={() => setRenaming(true)}
        />
        <OptionRow
          flush
          label="Sync"
          detail={unsent > 0 ? `${counted(unsent, 'change')} not sent yet` : 'Everything is sent'}
          leading={<IconTile shape={CloudUpload} size={48} tone={unsent > 0 ? 'amber' : 'blue'} />}
          onPress={() => navigation.navigate('Sync')}
        />
      </GlassPanel>
      {children}
      <NotificationToggles />
      <Section title="Organization">
        <GlassPanel>
          <Facts
            facts={[
              {label: 'Name', value: name},
              {label: 'Your role', value: capitalized(me.role)},
              {label: 'Currency', value: currency},
              {label: 'Time zone', value: timeZone},
              {label: 'Your hourly rate', value: me.role !== 'requester' && money(me.hourlyRate)},
              {label: 'Server', value: address},
            ]}
          />
        </GlassPanel>
      </Section>
      <WaysOut unsent={unsent} />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </PlantPage>
  );
}
