import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type RunningTimer, useTimedSpan} from '@/data/timerHooks';
import {stopwatchText} from '@/format/dates';
import {AppText} from '@/components/ui/AppText';

export function Stopwatch({timer, color}: {timer: RunningTimer; color?: string}): ReactElement {
  const {since, now} = useTimedSpan(timer);
  return (
    <AppText kind="display" role="timer" color={color} style={styles.digits}>
      {stopwatchText(since, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
