import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, type View} from 'react-native';
import {colors, space} from '@/theme/tokens';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';
import {Row} from './Flex';
import {AppIcon} from './AppIcon';
import {ChevronDown} from './icons';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  onPress(): void;
  /** A button beside the field. */
  beside?: ReactNode;
  ref?: Ref<View>;
}

/** A field whose value is chosen somewhere else, such as in a sheet. */
export function SelectField({
  value,
  placeholder,
  onPress,
  beside,
  ref,
  ...field
}: SelectFieldProps): ReactElement {
  const shown = value ?? placeholder;
  return (
    <FieldFrame {...field}>
      <Row>
        <Touchable
          ref={ref}
          aria-label={`${field.label}: ${shown}`}
          onPress={onPress}
          style={[fieldLook.box, styles.opener, Boolean(field.error) && fieldLook.invalid]}
        >
          <AppText kind="input" quiet={value === undefined} numberOfLines={2} fill>
            {shown}
          </AppText>
          <AppIcon shape={ChevronDown} color={colors.secondary} />
        </Touchable>
        {beside}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
