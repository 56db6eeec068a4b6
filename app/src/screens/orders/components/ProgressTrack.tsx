import {type Status, STATUS_NAMES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '@/components/ui/Flex';
import {AppIcon} from '@/components/ui/AppIcon';
import {Check, Pause} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {colors, radii, tones} from '@/theme/tokens';

const STOPS: Status[] = ['open', 'assigned', 'in_progress', 'resolved', 'closed'];

export function ProgressTrack({status}: {status: Status}): ReactElement {
  const held = status === 'on_hold';
  const reached = STOPS.indexOf(held ? 'in_progress' : status);
  return (
    <Row
      top
      gap="none"
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${STOPS.length}: ${STATUS_NAMES[status]}`}
    >
      {STOPS.map((stop, place) => {
        const here = place === reached;
        const paused = here && held;
        const passed = place < reached || status === 'closed';
        return (
          <Column key={stop} gap="xs" fill>
            <Row gap="none">
              <View
                style={[styles.line, place <= reached && styles.done, place === 0 && styles.end]}
              />
              <View
                style={[
                  styles.stop,
                  here && styles.here,
                  passed && styles.passed,
                  paused && styles.paused,
                ]}
              >
                {(passed || paused) && (
                  <AppIcon shape={paused ? Pause : Check} size={14} color={colors.white} />
                )}
              </View>
              <View
                style={[
                  styles.line,
                  place < reached && styles.done,
                  place === STOPS.length - 1 && styles.end,
                ]}
              />
            </Row>
            <AppText kind={here ? 'pill' : 'meta'} quiet={!here} centred fixed="small">
              {STATUS_NAMES[here ? status : stop]}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {flex: 1, height: 3, backgroundColor: colors.hairline},
  done: {backgroundColor: colors.primary},
  end: {backgroundColor: colors.clear},
  stop: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  here: {borderWidth: 6, borderColor: colors.primary},
  passed: {borderWidth: 0, backgroundColor: colors.primary},
  paused: {borderWidth: 0, backgroundColor: tones.amber.text},
});
