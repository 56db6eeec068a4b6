import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGoToSection} from '../../../components/plant/routing';
import {GlyphButton} from '../../../components/ui/Buttons';
import {Row, useWide} from '../../../components/ui/Flex';
import {Bell, Check, WifiOff} from '../../../components/ui/glyphs';
import {Avatar, Pill} from '../../../components/ui/Pill';
import {Tap} from '../../../components/ui/Tap';
import {Txt} from '../../../components/ui/Txt';
import {useNow} from '../../../data/useNow';
import {useMe, useOnline, useOrganization, usePersonal} from '../../../data/workspaceHooks';

export function Masthead(): ReactElement {
  const navigation = useNavigation();
  const goToSection = useGoToSection();
  const unread = usePersonal(state => state.directory.notices?.unread ?? 0);
  const {name} = useOrganization();
  const namedInSidebar = useWide();
  return (
    <Row>
      <Txt kind={namedInSidebar ? 'title' : 'lead'} heading={1} numberOfLines={2} fill>
        {namedInSidebar ? 'Home' : name}
      </Txt>
      <GlyphButton
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        glyph={Bell}
        count={unread}
        onPress={() => navigation.navigate('Inbox')}
      />
      <View>
        <Avatar name={useMe().name} size={48} />
        <Tap
          aria-label="Your profile"
          onPress={() => goToSection('Settings')}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Row>
  );
}

export function Greeting(): ReactElement {
  const hour = new Date(useNow()).getHours();
  const online = useOnline();
  const time = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <Row wrap spread>
      <Txt kind="greeting">
        Good {time}, {useMe().name.split(/\s/)[0]}
      </Txt>
      {online ? (
        <Pill label="Online" tone="green" glyph={Check} />
      ) : (
        <Pill label="Offline" tone="amber" glyph={WifiOff} />
      )}
    </Row>
  );
}
