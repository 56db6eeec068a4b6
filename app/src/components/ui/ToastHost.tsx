import {type ReactElement, useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AnimatedView} from '@/device/AnimatedView';
import {colors, radii, shadows, sizes, space, tones} from '@/theme/tokens';
import {Button, IconButton} from './Buttons';
import {Column} from './Flex';
import {IconTile} from './AppIcon';
import {Bell, CircleAlert, CircleCheck, CloudOff, X} from './icons';
import {hideToast, type ShownToast, shownToasts, watchToasts} from './toasts';
import {AppText} from './AppText';

const SHOWN_MS = 6000;

const LOOKS = {
  success: {tone: 'green', shape: CircleCheck},
  info: {tone: 'blue', shape: Bell},
  pending: {tone: 'amber', shape: CloudOff},
  error: {tone: 'red', shape: CircleAlert},
} as const;

function ToastPanel({toast}: {toast: ShownToast}): ReactElement {
  const {key, title, message, action} = toast;
  const look = LOOKS[toast.tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([title, message].join('. '));
    const timer = setTimeout(() => hideToast(key), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [key, title, message]);
  return (
    <AnimatedView style={[styles.toast, {borderColor: tones[look.tone].border}]} motion="drop">
      <IconTile {...look} size={36} />
      <Column gap="none" fill>
        <AppText kind="strong">{title}</AppText>
        {message ? (
          <AppText kind="meta" quiet numberOfLines={4}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <Button
          look="link"
          label={action.label}
          onPress={() => {
            hideToast(key);
            action.onPress();
          }}
        />
      )}
      <IconButton
        bare
        label="Dismiss message"
        icon={X}
        color={colors.secondary}
        onPress={() => hideToast(key)}
      />
    </AnimatedView>
  );
}

export function ToastHost(): ReactElement {
  const toasts = useSyncExternalStore(watchToasts, shownToasts);
  const {top} = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.host, {top: top + TOP_BAR}]}>
      {toasts.map(toast => (
        <ToastPanel key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

/** Toasts stop short of the top bar, so that Back can be pressed while one shows. */
const TOP_BAR = sizes.touch + space.lg;

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.toast,
    borderWidth: 1,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
});
