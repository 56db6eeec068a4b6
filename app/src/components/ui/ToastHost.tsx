import {type ReactElement, useEffect, useLayoutEffect, useRef, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AnimatedView} from '@/device/AnimatedView';
import {colors, radii, ramps, shadows, sizes, space, tones} from '@/theme/tokens';
import {Button, IconButton} from './Buttons';
import {Column, useWide} from './Flex';
import {IconTile} from './AppIcon';
import {Bell, CircleAlert, CircleCheck, CloudOff, X} from './icons';
import {noteBandHeight} from './toastBand';
import {hideToast, type ShownToast, shownToasts, watchToasts} from './toasts';
import {AppText, Caption} from './AppText';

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
        {message ? <Caption numberOfLines={4}>{message}</Caption> : null}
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

/**
 * It covers no title and no code: on a phone it is a band that the app below it makes room for, and
 * on a wide screen it lies in the corner by the sidebar.
 */
export function ToastHost(): ReactElement {
  const toasts = useSyncExternalStore(watchToasts, shownToasts);
  const {top} = useSafeAreaInsets();
  // The page below keeps its own room for the status bar, which this band takes over.
  const band = toasts.length > 0 && [styles.band, {paddingTop: top + space.sm, marginBottom: -top}];
  const wide = useWide();
  const host = useRef<View>(null);
  useLayoutEffect(
    () =>
      noteBandHeight(wide || toasts.length === 0 ? 0 : (host.current?.offsetHeight ?? top) - top),
    [toasts, wide, top],
  );
  return (
    <View ref={host} role="status" style={[styles.host, wide ? styles.corner : band]}>
      {toasts.map(toast => (
        <ToastPanel key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {zIndex: 1, gap: space.sm, alignItems: 'center', pointerEvents: 'box-none'},
  band: {paddingHorizontal: space.md, paddingBottom: space.xs, backgroundColor: ramps.page[0][1]},
  corner: {position: 'absolute', left: space.md, bottom: 88, width: 380},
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
