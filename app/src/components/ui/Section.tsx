import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space, textWidth} from '@/theme/tokens';
import {Column, Row} from './Flex';
import {AppText, Caption} from './AppText';

interface SectionProps {
  title: string;
  /** A link or button at the end of the title's line. */
  action?: ReactNode;
  /** Under a hairline, as on a detail screen. */
  ruled?: boolean;
  children: ReactNode;
}

export function Section({title, action, ruled, children}: SectionProps): ReactElement {
  return (
    <Column style={ruled && styles.ruled}>
      <Row wrap spread>
        <AppText kind="section" heading={2}>
          {title}
        </AppText>
        {action ? <Row style={styles.action}>{action}</Row> : null}
      </Row>
      {children}
    </Column>
  );
}

export interface Fact {
  label: string;
  value: ReactNode;
  /** Takes only the width that it needs, and leaves the rest to the others. */
  snug?: boolean;
}

const WIDTHS = {
  1: {flexBasis: '100%'},
  2: {flexBasis: '44%', minWidth: textWidth(120)},
  3: {flexBasis: '27%', minWidth: textWidth(76)},
} as const;

/** A grid of labels over values. A fact with no value is left out. */
export function Facts({
  facts,
  columns = 2,
}: {
  facts: readonly Fact[];
  columns?: keyof typeof WIDTHS;
}): ReactElement {
  return (
    <Row wrap top gap="md">
      {facts.map(({label, value, snug}) =>
        value ? (
          <Column key={label} gap="xs" style={snug ? styles.snug : [styles.fact, WIDTHS[columns]]}>
            <Caption>{label}</Caption>
            {typeof value === 'string' ? (
              <AppText kind={columns === 3 ? 'small' : 'body'}>{value}</AppText>
            ) : (
              value
            )}
          </Column>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  ruled: {paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.hairline},
  // A tall touch target must not make a title with an action taller than one without.
  action: {marginVertical: -space.md},
  fact: {flexGrow: 1, minWidth: 0},
  snug: {minWidth: '22%'},
});
