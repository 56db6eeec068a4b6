import {type ReactElement, useRef, useState} from 'react';
import {Keyboard, Platform, StyleSheet, type TextInput} from 'react-native';
import {Button} from '@/components/ui/Buttons';
import {FieldNote} from '@/components/ui/FieldFrame';
import {Column, Row} from '@/components/ui/Flex';
import {InputField} from '@/components/ui/InputField';
import type {HandheldRead} from '@/device/keyBurst';
import {useHandheld} from '@/device/useHandheld';

interface TagEntryProps {
  submitLabel: string;
  /** Whether a handheld scanner's keys should land here. */
  listening: boolean;
  onTyped(tag: string): void;
  onHandheld(read: HandheldRead): void;
}

export function TagEntry({
  submitLabel,
  listening,
  onTyped,
  onHandheld,
}: TagEntryProps): ReactElement {
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const handlers = useHandheld({
    field,
    listening,
    onEnter: submit,
    onRead(read) {
      setText('');
      setError(undefined);
      onHandheld(read);
    },
  });

  function submit(): void {
    const blank = text.trim() === '';
    setError(blank ? 'Type the tag that is printed on the label.' : undefined);
    if (!blank) {
      Keyboard.dismiss();
      onTyped(text);
    }
  }

  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <Column fill>
          <InputField
            ref={field}
            label="Tag"
            placeholder="As printed on the label"
            value={text}
            onChangeText={setText}
            {...handlers}
            // On the web this selects a moment late, and would swallow a scanner's first keys.
            selectTextOnFocus={Platform.OS !== 'web'}
            verbatim
            autoComplete="off"
            enterKeyHint="go"
          />
        </Column>
        <Button label={submitLabel} onPress={submit} style={styles.submit} />
      </Row>
      <FieldNote error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}, submit: {minWidth: 88}});
