import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '@/theme/tokens';
import {FieldFrame, fieldLook, FieldNote, type FieldProps} from './FieldFrame';
import {Column, Row} from './Flex';
import {AppIcon} from './AppIcon';
import {Check} from './icons';
import {Touchable} from './Touchable';
import {AppText} from './AppText';
import type {PickerFieldProps} from './PickerField';

export interface ToggleProps extends Pick<FieldProps, 'label' | 'hint'> {
  value: boolean;
  onChange(value: boolean): void;
  /** The track's colour while it is on. */
  color?: string;
  disabled?: boolean;
}

/** A switch whose whole row takes the tap. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  color = colors.primary,
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" fill>
        <AppText kind="strong">{label}</AppText>
        <FieldNote hint={hint} />
      </Column>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          value && {backgroundColor: color},
          disabled && styles.locked,
        ]}
      >
        <View style={styles.thumb}>
          {value && <AppIcon shape={Check} size={16} color={color} />}
        </View>
      </View>
    </Touchable>
  );
}

/** Two or three answers side by side. */
export function Segments<T extends string>({
  value,
  choices,
  onChange,
  ...field
}: PickerFieldProps<T>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {choices.map(choice => {
          const on = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={on}
              onPress={() => onChange(choice.value)}
              style={[fieldLook.box, styles.segment, on && styles.segmentOn]}
            >
              {on && <AppIcon shape={Check} size={16} color={colors.white} />}
              <AppText kind="strong" color={on ? colors.white : colors.ink}>
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  track: {width: 54, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldBorder},
  locked: {opacity: 0.5},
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
