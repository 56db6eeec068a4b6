import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {AppIcon} from '@/components/ui/AppIcon';
import {CircleAlert, CircleCheck, Keyboard, TriangleAlert} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {colors, space, tones} from '@/theme/tokens';
import {isAcceptance, type Verdict} from './verdicts';

const LOOKS = {
  right: {fill: colors.success, text: colors.white, icon: CircleCheck},
  typed: {fill: colors.primary, text: colors.white, icon: Keyboard},
  wrong: {fill: colors.error, text: colors.white, icon: TriangleAlert},
  unsure: {fill: tones.amber.fill, text: colors.ink, icon: CircleAlert},
  waiting: {fill: colors.tint, text: colors.ink, icon: undefined},
};

/** Large and in solid colour, to be read at arm's length. */
export function VerdictPanel({verdict}: {verdict: Verdict}): ReactElement {
  const {tone, title, message = '', actions = []} = verdict;
  const {fill, text, icon} = LOOKS[tone];
  const right = isAcceptance(verdict);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  const Heading = right ? Column : Row;
  return (
    <Column gap="sm" style={[styles.panel, right && styles.whole, {backgroundColor: fill}]}>
      <Column role="alert" gap="xs">
        <Heading gap="md" style={styles.heading}>
          {icon ? (
            <AppIcon shape={icon} size={right ? 88 : 36} color={text} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
          <AppText kind={right ? 'display' : icon ? 'title' : 'lead'} centred={right} color={text}>
            {title}
          </AppText>
        </Heading>
        {message ? (
          <AppText kind={right ? 'section' : 'input'} centred={right} color={text}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action.label}
              grow
              look={tone === 'wrong' ? 'white' : 'primary'}
              {...action}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {padding: space.lg},
  whole: {flexGrow: 1, justifyContent: 'center'},
  heading: {alignItems: 'center'},
});
