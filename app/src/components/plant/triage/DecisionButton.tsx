import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonLook} from '@/components/ui/Buttons';
import {space} from '@/theme/tokens';
import type {Decision} from './decisions';

const BUTTONS: Record<Decision, {label: string; look: ButtonLook}> = {
  assign: {label: 'Assign', look: 'primary'},
  priority: {label: 'Priority', look: 'tinted'},
  duplicate: {label: 'Duplicate', look: 'tinted'},
  decline: {label: 'Decline', look: 'caution'},
  close: {label: 'Close', look: 'success'},
};

export function DecisionButton({
  decision,
  onPress,
}: {
  decision: Decision;
  onPress(): void;
}): ReactElement {
  return <Button grow {...BUTTONS[decision]} onPress={onPress} style={styles.slim} />;
}

// Four of them share a phone's width.
const styles = StyleSheet.create({slim: {paddingHorizontal: space.md}});
