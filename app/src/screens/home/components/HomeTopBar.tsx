import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGoToSection} from '@/components/plant/routing';
import {IconButton} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {Bell, Check, WifiOff} from '@/components/ui/icons';
import {Avatar, Pill} from '@/components/ui/Pill';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {useUnreadCount} from '@/data/notificationHooks';
import {useNow} from '@/data/useNow';
import {useMe, useOnline, useOrganization} from '@/data/sessionHooks';

export function HomeTopBar(): ReactElement {
  const navigation = useNavigation();
  const goToSection = useGoToSection();
  const unread = useUnreadCount();
  const {name} = useOrganization();
  const namedInSidebar = useWide();
  return (
    <Row>
      <AppText kind={namedInSidebar ? 'title' : 'lead'} heading={1} numberOfLines={2} fill>
        {namedInSidebar ? 'Home' : name}
      </AppText>
      <IconButton
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        icon={Bell}
        count={unread}
        onPress={() => navigation.navigate('Inbox')}
      />
      <View>
        <Avatar name={useMe().name} size={48} />
        <Touchable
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
  const {name, shared} = useMe();
  const time = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <Row wrap spread>
      <AppText kind="greeting">
        Good {time}, {shared ? name : name.split(/\s/)[0]}
      </AppText>
      {online ? (
        <Pill label="Online" tone="green" icon={Check} />
      ) : (
        <Pill label="Offline" tone="amber" icon={WifiOff} />
      )}
    </Row>
  );
}
