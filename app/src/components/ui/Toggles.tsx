import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../theme/tokens';
import type {Choice} from './ChoiceSheet';
import {FieldFrame, fieldLook, FieldNote, type FieldProps} from './FieldFrame';
import {Column, Row} from './Flex';
import {Glyph} from './Glyph';
import {Check} from './glyphs';
import {Tap} from './Tap';
import {Txt} from './Txt';

export interface ToggleProps extends Pick<FieldProps, 'label' | 'hint'> {
  value: boolean;
  onChange(value: boolean): void;
  /** The track's colour while it is on. */
  color?: string;
}

/** A switch whose whole row takes the tap. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  color = colors.primary,
}: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" fill>
        <Txt kind="strong">{label}</Txt>
        <FieldNote hint={hint} />
      </Column>
      <View style={[styles.track, value && styles.trackOn, value && {backgroundColor: color}]}>
        <View style={styles.thumb}>{value && <Glyph shape={Check} size={16} color={color} />}</View>
      </View>
    </Tap>
  );
}

interface SegmentsProps<T extends string> extends FieldProps {
  value: T;
  choices: readonly Choice<T>[];
  onChange(value: T): void;
}

/** Two or three answers side by side. */
export function Segments<T extends string>({
  value,
  choices,
  onChange,
  ...field
}: SegmentsProps<T>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {choices.map(choice => {
          const on = choice.value === value;
          return (
            <Tap
              key={choice.value}
              role="radio"
              aria-checked={on}
              onPress={() => onChange(choice.value)}
              style={[fieldLook.box, styles.segment, on && styles.segmentOn]}
            >
              {on && <Glyph shape={Check} size={16} color={colors.white} />}
              <Txt kind="strong" color={on ? colors.white : colors.ink}>
                {choice.label}
              </Txt>
            </Tap>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  track: {width: 54, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldBorder},
  trackOn: {alignItems: 'flex-end'},
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
  segment: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs},
  segmentOn: {borderColor: colors.primary, backgroundColor: colors.primary},
});
