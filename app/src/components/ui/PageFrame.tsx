import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, space, textWidth} from '@/theme/tokens';
import {FLOATING_CLEARANCE, IconButton} from './Buttons';
import {Column, Row, useWide} from './Flex';
import {glass} from './Glass';
import {ChevronLeft, X} from './icons';
import {Backdrop} from './Gradients';
import {AppText, Caption} from './AppText';
import {hearsTouches} from './tapGuard';
import {useSteadyScroll} from './toastBand';

export interface PageFrameProps {
  title: string;
  subtitle?: string;
  /** Given, the page is a pushed one: it has a back button and a smaller title. */
  onBack?(): void;
  /** A form: at most 640 wide, with a cross in place of the back arrow. */
  form?: boolean;
  /** It sits inside another page, and `onBack` closes it. */
  pane?: boolean;
  /** At most as wide as a form. */
  narrow?: boolean;
  /** Takes the place of the title's line. */
  masthead?: ReactNode;
  /** Buttons at the end of the title's line. */
  actions?: ReactNode;
  /** A slim line under the title. */
  strip?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?(): void;
  children: ReactNode;
}

export function PageFrame(props: PageFrameProps): ReactElement {
  const {
    title,
    subtitle,
    onBack,
    form,
    pane,
    footer,
    floating,
    scroll = true,
    onRefresh,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const steady = useSteadyScroll();
  const lane = [styles.lane, (form || props.narrow) && styles.formLane];
  // On a wide screen a short form's button follows its last field.
  const snug = wide && form;
  const homeBar = onBack || wide ? insets.bottom : 0;
  const clearance = floating ? FLOATING_CLEARANCE : space.lg + (footer ? 0 : homeBar);
  return (
    <View
      {...(pane ? {role: 'region', 'aria-label': title} : {role: 'main'})}
      style={
        pane
          ? [glass.surface, styles.pane]
          : [
              styles.page,
              {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
              wide && styles.widePage,
            ]
      }
    >
      {!pane && <Backdrop />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column gap="sm" style={[lane, styles.top]}>
          {props.masthead ?? (
            <Row wrap gap="md" style={styles.bar}>
              {onBack && (
                <IconButton
                  label={pane ? `Hide ${title.toLowerCase()}` : 'Back'}
                  icon={form || pane ? X : ChevronLeft}
                  onPress={onBack}
                />
              )}
              <Column gap="none" fill style={styles.titles}>
                <AppText kind={onBack ? 'bar' : 'title'} heading={pane ? 2 : 1} numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
              </Column>
              {props.actions ? <Row>{props.actions}</Row> : null}
            </Row>
          )}
          {props.strip}
        </Column>
        {scroll ? (
          <ScrollView
            {...steady}
            style={snug && styles.snug}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              lane,
              form ? styles.formBody : styles.body,
              {paddingBottom: clearance},
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column gap="sm" fill style={[lane, {paddingBottom: homeBar}]}>
            {children}
          </Column>
        )}
        {footer ? (
          <View
            style={[
              !snug && styles.footer,
              {paddingTop: space.md, paddingBottom: homeBar + space.md},
            ]}
          >
            <Column gap="sm" style={lane} {...hearsTouches}>
              {footer}
            </Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {floating}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  pane: {flex: 1, overflow: 'hidden', borderRadius: radii.card},
  widePage: {paddingTop: space.lg},
  fill: {flex: 1},
  lane: {width: '100%', maxWidth: sizes.page, alignSelf: 'center', paddingHorizontal: space.lg},
  formLane: {maxWidth: sizes.form},
  top: {paddingVertical: space.sm},
  bar: {minHeight: sizes.touch, alignContent: 'center'},
  titles: {minWidth: textWidth(120)},
  body: {gap: space.xl, paddingTop: space.sm},
  formBody: {gap: space.md, paddingTop: space.xs},
  snug: {flexGrow: 0},
  footer: {backgroundColor: colors.glassStrong, boxShadow: shadows.upward},
});
