import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useNow} from '../../data/useNow';
import {stopwatchText} from '../../format/dates';
import {Txt} from '../ui/Txt';

export function Stopwatch({since, color}: {since: string; color?: string}): ReactElement {
  return (
    <Txt kind="display" role="timer" color={color} style={styles.digits}>
      {stopwatchText(since, useNow(1000))}
    </Txt>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
