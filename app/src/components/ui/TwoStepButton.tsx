import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from './Buttons';
import {Trash} from './icons';
import {hearsTouches} from './tapGuard';

interface TwoStepButtonProps {
  label: string;
  /** What it reads after the first press. */
  sureLabel: string;
  onSure(): void;
}

/** Deletes on the second press. It serves inside a sheet, where no other sheet can ask. */
export function TwoStepButton({label, sureLabel, onSure}: TwoStepButtonProps): ReactElement {
  const [asked, setAsked] = useState(false);
  return (
    <View {...hearsTouches}>
      <Button
        look={asked ? 'danger' : 'caution'}
        icon={Trash}
        label={asked ? sureLabel : label}
        onPress={asked ? onSure : () => setAsked(true)}
      />
    </View>
  );
}
