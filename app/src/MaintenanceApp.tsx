import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashBoundary} from './components/ui/CrashBoundary';
import {ToastHost} from './components/ui/ToastHost';
import {RootView} from './device/RootView';
import {SessionGate} from './navigation/SessionGate';
import {BoardGate} from './screens/board/BoardGate';
import {colors} from './theme/tokens';

export function MaintenanceApp(): ReactElement {
  return (
    <RootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ToastHost />
        <CrashBoundary>
          <BoardGate>
            <SessionGate />
          </BoardGate>
        </CrashBoundary>
      </SafeAreaProvider>
    </RootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.page}});
