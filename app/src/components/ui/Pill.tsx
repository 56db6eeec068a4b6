import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space, type Tone, tones} from '@/theme/tokens';
import {Row} from './Flex';
import {AppIcon, type IconShape} from './AppIcon';
import {AppText, type AppTextProps} from './AppText';

export function Pill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconShape;
}): ReactElement {
  const {text, fill, border} = tones[tone];
  // The outer row keeps the pill as narrow as its words inside a column.
  return (
    <Row style={styles.fit}>
      <Row gap="xs" style={[styles.pill, styles.fit, {backgroundColor: fill, borderColor: border}]}>
        {icon && <AppIcon shape={icon} size={14} color={text} />}
        <AppText kind="pill" color={text}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

/** A line of small text behind an icon of the same colour. */
export function IconLine({
  icon,
  color = colors.secondary,
  ...text
}: AppTextProps & {icon: IconShape}): ReactElement {
  return (
    <Row style={styles.fit}>
      <AppIcon shape={icon} size={16} color={color} />
      <AppText kind="small" color={color} {...text} />
    </Row>
  );
}

export function Avatar({name, size = 36}: {name: string; size?: number}): ReactElement {
  const letters = name
    .split(/\s+/)
    .slice(0, size < 30 ? 1 : 2)
    .map(word => [...word][0] ?? '');
  return (
    <View aria-hidden style={[styles.avatar, {minWidth: size, minHeight: size}]}>
      <AppText kind="pill" fixed={size > 40 ? 'large' : 'small'} color={colors.white}>
        {letters.join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fit: {flexShrink: 1, maxWidth: '100%'},
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs - 1,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
