import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {useHasAllCopies} from '@/data/copyHooks';

/** Tells a screen reader when the device has all that it needs for a dead zone. */
export function OfflineReadiness({screensLoaded}: {screensLoaded: boolean}): ReactElement {
  const ready = useHasAllCopies() && screensLoaded;
  return (
    <View aria-live="polite" style={styles.unseen}>
      {ready && <AppText>Ready to work without a network</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, overflow: 'hidden'},
});
