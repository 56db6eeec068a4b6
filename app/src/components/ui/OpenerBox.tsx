import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, type View} from 'react-native';
import {colors, space} from '../../theme/tokens';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';
import {Row} from './Flex';
import {Glyph} from './Glyph';
import {ChevronDown} from './glyphs';
import {Tap} from './Tap';
import {Txt} from './Txt';

interface OpenerBoxProps extends FieldProps {
  value?: string;
  placeholder?: string;
  onPress(): void;
  /** A button beside the field. */
  beside?: ReactNode;
  ref?: Ref<View>;
}

/** A field whose value is chosen somewhere else, such as in a sheet. */
export function OpenerBox({
  value,
  placeholder,
  onPress,
  beside,
  ref,
  ...field
}: OpenerBoxProps): ReactElement {
  const shown = value ?? placeholder;
  return (
    <FieldFrame {...field}>
      <Row>
        <Tap
          ref={ref}
          aria-label={`${field.label}: ${shown}`}
          onPress={onPress}
          style={[fieldLook.box, styles.opener, Boolean(field.error) && fieldLook.invalid]}
        >
          <Txt kind="input" quiet={value === undefined} numberOfLines={2} fill>
            {shown}
          </Txt>
          <Glyph shape={ChevronDown} color={colors.secondary} />
        </Tap>
        {beside}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
