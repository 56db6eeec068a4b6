import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {CloudUpload, Factory, Monitor} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Avatar} from '@/components/ui/Pill';
import {Facts, Section} from '@/components/ui/Section';
import {useQueued} from '@/data/queueHooks';
import {useMe, useMoney, useOrganization, useServerAddress} from '@/data/sessionHooks';
import {capitalized, counted} from '@/format/words';
import {BoardLinkSheet} from '@/screens/board/BoardLinkSheet';
import {AlarmSection} from './components/AlarmSection';
import {ChannelsSection} from './components/ChannelsSection';
import {NameSheet} from './components/NameSheet';
import {NotificationToggles} from './components/NotificationToggles';
import {AccountActions} from './components/AccountActions';

export function SettingsScreen({children}: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const address = useServerAddress();
  const me = useMe();
  const money = useMoney();
  const {name, currency, timeZone} = useOrganization();
  const unsent = useQueued().length;
  const [sheet, setSheet] = useState<'name' | 'board'>();
  const close = (): void => setSheet(undefined);
  const manages = me.role === 'manager';

  return (
    <PlantPage narrow needsConnection title="Settings">
      <GlassPanel>
        {!me.shared && (
          <OptionRow
            flush
            label={me.name}
            detail={me.email}
            leading={<Avatar name={me.name} size={48} />}
            onPress={() => setSheet('name')}
          />
        )}
        <OptionRow
          flush
          label="Sync"
          detail={unsent > 0 ? `${counted(unsent, 'change')} not sent yet` : 'Everything is sent'}
          leading={<IconTile shape={CloudUpload} size={48} tone={unsent > 0 ? 'amber' : 'blue'} />}
          onPress={() => navigation.navigate('Sync')}
        />
        {manages && (
          <>
            <OptionRow
              flush
              label="Plant settings"
              detail="Who answers a breakdown, what work requires, who sees costs"
              leading={<IconTile shape={Factory} size={48} />}
              onPress={() => navigation.navigate('PlantSettings')}
            />
            <OptionRow
              flush
              label="Wall board"
              detail="Stopped machines on a screen in the workshop"
              leading={<IconTile shape={Monitor} size={48} />}
              onPress={() => setSheet('board')}
            />
          </>
        )}
      </GlassPanel>
      {children}
      {manages && <ChannelsSection />}
      <NotificationToggles />
      {me.role !== 'requester' && <AlarmSection />}
      <Section title="Organization">
        <GlassPanel>
          <Facts
            facts={[
              {label: 'Name', value: name},
              {label: 'Your role', value: capitalized(me.role)},
              {label: 'This tablet', value: me.shared && me.name},
              {label: 'Currency', value: currency},
              {label: 'Time zone', value: timeZone},
              {label: 'Your hourly rate', value: me.role !== 'requester' && money(me.hourlyRate)},
              {label: 'Server', value: address},
            ]}
          />
        </GlassPanel>
      </Section>
      <AccountActions unsent={unsent} />
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'board' && <BoardLinkSheet onClose={close} />}
    </PlantPage>
  );
}
