import {type BoardEntry, DAY_MS, durationText, minutesBetween, type Stage} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '@/components/ui/Flex';
import {stopwatchText} from '@/format/dates';
import {dotted, listed} from '@/format/words';
import {colors, shadows, tones} from '@/theme/tokens';
import {useWallScale, WallText} from './WallText';

export const ROW_HEIGHT = 160;

/** As many letters as fit at the full size. */
const SHORT_NAME = 24;

const STAGE_WORDS: Partial<Record<Stage, {label: string; color: string}>> = {
  seen: {label: 'Seen', color: colors.error},
  assigned: {label: 'Assigned', color: tones.violet.text},
  answered: {label: 'On the way', color: colors.primary},
  in_progress: {label: 'Being repaired', color: tones.green.text},
  on_hold: {label: 'On hold', color: tones.amber.text},
};

function stageOf({stage, handedOver, calledAt}: BoardEntry): {label: string; color: string} {
  if (handedOver || calledAt) {
    return {label: handedOver ? 'Handed over' : 'Not answered', color: colors.error};
  }
  return STAGE_WORDS[stage] ?? {label: 'Waiting', color: colors.error};
}

function holderOf({names, handedOver}: BoardEntry): string {
  if (names.length === 0) {
    return 'No one has it';
  }
  return handedOver ? `By ${listed(names)}` : listed(names);
}

/** A call is solid red until someone answers. */
export function BoardRow({entry, now}: {entry: BoardEntry; now: string}): ReactElement {
  const scale = useWallScale();
  const {asset, title, since, calledAt, machineDown} = entry;
  const stage = stageOf(entry);
  const onRed = calledAt ? colors.white : undefined;
  const box = {
    height: ROW_HEIGHT * scale,
    gap: 32 * scale,
    paddingHorizontal: 36 * scale,
    borderRadius: 28 * scale,
    backgroundColor: calledAt ? colors.error : colors.white,
  };
  return (
    <Row role="listitem" style={[styles.row, box]}>
      <Column gap="none" style={styles.machine}>
        <WallText size={asset.name.length > SHORT_NAME ? 50 : 68} color={onRed}>
          {asset.name}
        </WallText>
        <WallText size={42} color={onRed} quiet>
          {dotted(asset.location, asset.tag, title)}
        </WallText>
      </Column>
      <Column gap="none" style={styles.stage}>
        <WallText size={60} color={onRed ?? stage.color}>
          {stage.label}
        </WallText>
        <WallText size={42} color={onRed} quiet>
          {holderOf(entry)}
        </WallText>
      </Column>
      <Column gap="none" style={styles.clock}>
        <WallText size={60} role="timer" color={onRed}>
          {Date.parse(now) - Date.parse(since) < DAY_MS
            ? stopwatchText(since, now)
            : durationText(minutesBetween(since, now))}
        </WallText>
        <WallText size={42} color={onRed} quiet>
          {machineDown ? 'Down' : 'Critical'}
        </WallText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {boxShadow: shadows.glass},
  machine: {flex: 10, minWidth: 0},
  stage: {flex: 5, minWidth: 0},
  clock: {flex: 4, minWidth: 0, alignItems: 'flex-end'},
});
