import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, ramps, shadows, space, type Tone} from '@/theme/tokens';
import {Column, Row} from './Flex';
import {type IconShape, IconTile} from './AppIcon';
import {RampFill} from './Gradients';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

/** The blue card at the top of a page. Text on it is white. */
export function Hero({children}: {children: ReactNode}): ReactElement {
  return (
    <Column style={styles.hero}>
      <RampFill ramp={ramps.hero} diagonal />
      {children}
    </Column>
  );
}

interface ActionTileProps {
  label: string;
  icon: IconShape;
  tone?: Tone;
  /** A figure beside the icon, or a dash while it is not known. */
  figure?: number;
  onPress(): void;
}

export function ActionTile({label, icon, tone, figure, onPress}: ActionTileProps): ReactElement {
  const count = figure?.toLocaleString() ?? '–';
  return (
    <Touchable onPress={onPress} aria-label={`${count} ${label}`} style={styles.tile}>
      <Row gap="md">
        <IconTile shape={icon} tone={tone} size={36} />
        <AppText kind="greeting">{count}</AppText>
      </Row>
      <AppText kind="small">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
  tile: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 100,
    gap: space.sm,
    justifyContent: 'flex-start',
    padding: space.md,
    borderRadius: radii.button,
    backgroundColor: colors.white,
    boxShadow: shadows.glass,
  },
});
