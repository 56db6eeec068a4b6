import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDeviceNow} from '@/data/useNow';
import {stopwatchText} from '@/format/dates';
import {AppText} from '@/components/ui/AppText';

export function Stopwatch({since, color}: {since: string; color?: string}): ReactElement {
  return (
    <AppText kind="display" role="timer" color={color} style={styles.digits}>
      {stopwatchText(since, useDeviceNow(1000))}
    </AppText>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
