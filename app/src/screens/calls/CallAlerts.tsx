import {
  notificationHeadline,
  notificationPlace,
  notificationSubject,
  type UserNotification,
} from '@mmt/domain';
import {type PropsWithChildren, type ReactElement, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppIcon} from '@/components/ui/AppIcon';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {TriangleAlert, X} from '@/components/ui/icons';
import {Touchable} from '@/components/ui/Touchable';
import {usePushEvent, useReadNotifications, useWaitingCalls} from '@/data/notificationHooks';
import {showSystemAlert, soundAlarm} from '@/device/alarm';
import {counted} from '@/format/words';
import {useOpenNotification} from '@/screens/inbox/useOpenNotification';
import {colors, space} from '@/theme/tokens';

interface CallBarProps {
  call: UserNotification;
  /** How many other orders are calling. */
  others: number;
  onOpen(): void;
  onDismiss(): void;
}

function CallBar({call, others, onOpen, onDismiss}: CallBarProps): ReactElement {
  const {top, left, right} = useSafeAreaInsets();
  const more = others > 0 ? ` · ${counted(others, 'more call')}` : '';
  return (
    <View
      role="region"
      aria-label="Calls"
      style={[styles.bar, {paddingTop: top, paddingLeft: left, paddingRight: right}]}
    >
      <Row role="alert" gap="xs" style={styles.content}>
        <Touchable onPress={onOpen} style={styles.opener}>
          <AppIcon shape={TriangleAlert} size={28} color={colors.white} />
          <Column gap="none" fill>
            <AppText kind="lead" color={colors.white} numberOfLines={2}>
              {`${notificationHeadline(call)}: ${notificationPlace(call)}`}
            </AppText>
            <AppText kind="small" color={colors.white} numberOfLines={2}>
              {`View ${notificationSubject(call)}${more}`}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          bare
          label={others > 0 ? 'Dismiss calls' : 'Dismiss call'}
          icon={X}
          color={colors.white}
          onPress={onDismiss}
        />
      </Row>
    </View>
  );
}

/**
 * Opens and sounds what is pushed, and keeps the newest call above every screen until it is opened,
 * dismissed or answered. The screens make room for it, so it covers nothing.
 */
export function CallAlerts({children}: PropsWithChildren): ReactElement {
  const open = useOpenNotification();
  const readNotifications = useReadNotifications();
  // Without a connection they stay unread, and must still go.
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const calls = useWaitingCalls().filter(({id}) => !hiddenIds.includes(id));
  const [newest] = calls;
  const insets = useSafeAreaInsets();
  const belowBar = useMemo(() => ({...insets, top: 0}), [insets]);

  usePushEvent('onOpen', open);
  usePushEvent('onMessage', notification => {
    if (notification.call) {
      const title = `${notificationHeadline(notification)}: ${notificationPlace(notification)}`;
      const body = notificationSubject(notification);
      soundAlarm();
      AccessibilityInfo.announceForAccessibility(title);
      showSystemAlert({tag: body, title, body, onOpen: () => open(notification)});
    }
  });

  function dismiss(some: UserNotification[]): void {
    const ids = some.map(({id}) => id);
    setHiddenIds([...hiddenIds, ...ids]);
    readNotifications(ids).catch(() => undefined);
  }

  return (
    <Column gap="none" fill>
      {newest && (
        <CallBar
          call={newest}
          others={new Set(calls.map(call => call.workOrderId)).size - 1}
          onDismiss={() => dismiss(calls)}
          onOpen={() => {
            dismiss(calls.filter(call => call.workOrderId === newest.workOrderId));
            open(newest);
          }}
        />
      )}
      <SafeAreaInsetsContext value={newest ? belowBar : insets}>
        <Column gap="none" fill>
          {children}
        </Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.error},
  content: {paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm},
  opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md},
});
