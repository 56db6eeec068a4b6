import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, radii, sizes, space} from '@/theme/tokens';
import {IconButton} from './Buttons';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';
import {Row} from './Flex';
import {glass} from './Glass';
import {AppIcon} from './AppIcon';
import {Search, X} from './icons';

export interface InputFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** For an address or a code, which the keyboard must neither capitalize nor correct. */
  verbatim?: boolean;
  /** A button beside the field. */
  beside?: ReactNode;
}

export function InputField({
  label,
  required,
  error,
  hint,
  style,
  verbatim,
  beside,
  ...input
}: InputFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} required={required} error={error} hint={hint}>
      <Row>
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          {...(verbatim && {autoCapitalize: 'none', autoCorrect: false})}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            fieldLook.box,
            fieldLook.text,
            styles.input,
            input.multiline && styles.tall,
            focused && fieldLook.focused,
            Boolean(error) && fieldLook.invalid,
            style,
          ]}
        />
        {beside}
      </Row>
    </FieldFrame>
  );
}

interface SearchFieldProps {
  /** Names the field and stands in it while it is empty. */
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  /** For a white sheet, on which glass would not show. */
  solid?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  solid,
}: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Row
      style={[solid ? fieldLook.box : glass.surface, styles.search, focused && fieldLook.focused]}
    >
      <AppIcon shape={Search} color={colors.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        enterKeyHint="search"
        style={[fieldLook.text, styles.searchInput]}
      />
      {value !== '' && (
        <IconButton
          bare
          label="Clear search"
          icon={X}
          color={colors.secondary}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0},
  tall: {minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top'},
  search: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: space.md,
    paddingRight: 0,
    borderRadius: radii.control,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
