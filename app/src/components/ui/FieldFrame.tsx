import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, space, tones, type} from '@/theme/tokens';
import {Column} from './Flex';
import {AppText, Caption} from './AppText';

export interface FieldProps {
  label: string;
  required?: boolean;
  error?: string;
  hint?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  required,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Column gap="xs">
      <AppText kind="strong">
        {label}
        {required && (
          <AppText kind="strong" aria-hidden color={colors.error}>
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

export function FieldNote({error, hint}: Pick<FieldProps, 'error' | 'hint'>): ReactElement | null {
  if (error) {
    return (
      <AppText kind="meta" role="alert" color={colors.error}>
        {error}
      </AppText>
    );
  }
  return hint ? <Caption>{hint}</Caption> : null;
}

export const fieldLook = StyleSheet.create({
  box: {
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  text: {...type.input, color: colors.ink},
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.white,
    boxShadow: shadows.focus,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalid: {borderColor: colors.error, backgroundColor: tones.red.fill},
});
