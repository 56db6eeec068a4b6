import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashNet} from './components/ui/CrashNet';
import {ToastHost} from './components/ui/ToastHost';
import {RootView} from './device/RootView';
import {Gate} from './navigation/Gate';
import {colors} from './theme/tokens';

export function MaintenanceApp(): ReactElement {
  return (
    <RootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <CrashNet>
          <Gate />
        </CrashNet>
        <ToastHost />
      </SafeAreaProvider>
    </RootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.page}});
