import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AnimatedView} from '@/device/AnimatedView';
import {useOnstage} from '@/device/Scene';
import {useFocusReturn} from '@/device/useFocusReturn';
import {colors, radii, shadows, sizes, space} from '@/theme/tokens';
import {Button, type ButtonLook, IconButton} from './Buttons';
import {Column, Row, useWide} from './Flex';
import {X} from './icons';
import {AppText} from './AppText';
import {hearsTouches} from './tapGuard';
import {useModalTurn} from './useModalTurn';

export interface SheetAction {
  label: string;
  onPress(): void;
  look?: ButtonLook;
  busy?: boolean;
  final?: boolean;
}

export interface SheetProps {
  title: string;
  onClose(): void;
  onShow?(): void;
  /** The blue button. */
  confirm?: SheetAction;
  /** The grey button beside it. Without one, it reads "Back" and closes. */
  dismiss?: SheetAction;
  /** A search field above the part that scrolls. The sheet then keeps its height as results change. */
  header?: ReactNode;
  /** A question above the buttons. */
  warning?: string;
  children?: ReactNode;
}

/**
 * Slides up on a phone and is a centred dialog on a wide screen. It is open while
 * mounted. Show one in the place of another, never inside it: iOS cannot dismiss two at once.
 */
export function Sheet({
  title,
  onClose,
  onShow,
  confirm,
  dismiss,
  header,
  warning,
  children,
}: SheetProps): ReactElement {
  const wide = useWide();
  const {bottom} = useSafeAreaInsets();
  const shape = wide ? styles.dialog : [styles.sheet, {paddingBottom: bottom + space.lg}];
  const onstage = useOnstage(onClose);
  useFocusReturn();
  return (
    <Modal
      visible={useModalTurn() && onstage}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.centred]}>
        <AnimatedView
          aria-hidden
          style={styles.scrim}
          motion="fade"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <AnimatedView
          style={[styles.panel, shape, Boolean(header) && styles.steady]}
          motion={wide ? 'settle' : 'rise'}
        >
          {!wide && <View style={styles.handle} />}
          <Row style={styles.titleRow}>
            <AppText kind="section" heading={2} centred fill>
              {title}
            </AppText>
            <IconButton bare label="Dismiss" icon={X} color={colors.secondary} onPress={onClose} />
          </Row>
          {header ? <Column style={styles.header}>{header}</Column> : null}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {warning && (
            <AppText kind="lead" role="alert" centred color={colors.error} style={styles.buttons}>
              {warning}
            </AppText>
          )}
          {confirm && (
            <Row wrap gap="md" style={styles.buttons} {...hearsTouches}>
              <Button grow large look="grey" {...(dismiss ?? {label: 'Back', onPress: onClose})} />
              <Button grow large {...confirm} />
            </Row>
          )}
        </AnimatedView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirm: SheetAction;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({message, children, ...sheet}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <AppText quiet centred>
        {message}
      </AppText>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, justifyContent: 'flex-end'},
  centred: {justifyContent: 'center', alignItems: 'center'},
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  panel: {
    maxHeight: '80%',
    flexShrink: 1,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  steady: {height: '80%'},
  sheet: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  dialog: {
    width: sizes.dialog,
    borderRadius: radii.sheet,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  titleRow: {paddingLeft: sizes.touch + space.lg, paddingRight: space.sm},
  header: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  body: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs},
  buttons: {paddingHorizontal: space.lg, paddingTop: space.md},
});
