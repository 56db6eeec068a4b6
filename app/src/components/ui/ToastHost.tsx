import {type ReactElement, useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Moving} from '../../device/Moving';
import {colors, radii, shadows, sizes, space, tones} from '../../theme/tokens';
import {Button, GlyphButton} from './Buttons';
import {Column} from './Flex';
import {GlyphTile} from './Glyph';
import {Bell, CircleAlert, CircleCheck, CloudOff, X} from './glyphs';
import {hideToast, type ShownToast, shownToasts, watchToasts} from './toasts';
import {Txt} from './Txt';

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
    <Moving style={[styles.toast, {borderColor: tones[look.tone].border}]} motion="drop">
      <GlyphTile {...look} size={36} />
      <Column gap="none" fill>
        <Txt kind="strong">{title}</Txt>
        {message ? (
          <Txt kind="meta" quiet numberOfLines={4}>
            {message}
          </Txt>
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
      <GlyphButton
        bare
        label="Dismiss message"
        glyph={X}
        color={colors.secondary}
        onPress={() => hideToast(key)}
      />
    </Moving>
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
