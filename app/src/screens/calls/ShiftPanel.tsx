import {isOnShift, LONGEST_SHIFT_MS, takesWork} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '@/components/ui/AppIcon';
import {AppText, Caption} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Clock} from '@/components/ui/icons';
import {useChangeProfile} from '@/data/accountHooks';
import {useMe} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {allowSystemAlerts, armAlarm} from '@/device/alarm';
import {clockText} from '@/format/dates';
import {colors, radii, space, textWidth} from '@/theme/tokens';

/** Starts and ends a technician's shift, in a plant where they take work. */
export function ShiftPanel(): ReactElement | null {
  const me = useMe();
  const now = useNow();
  const changeProfile = useChangeProfile();
  const {busy, run} = useAsyncAction();
  if (!takesWork(me)) {
    return null;
  }
  const endsAt = isOnShift(me, now) ? me.shiftEndsAt : null;
  const left = endsAt ? (Date.parse(endsAt) - Date.parse(now)) / LONGEST_SHIFT_MS : 0;

  function start(): Promise<unknown> {
    // A browser allows sound and notifications only from a tap.
    void Promise.allSettled([armAlarm(), allowSystemAlerts()]);
    return changeProfile({onShift: true});
  }

  return (
    <GlassPanel gap="sm" style={styles.panel}>
      <Row wrap gap="md">
        <IconTile shape={Clock} tone={endsAt ? 'green' : 'grey'} />
        <Column gap="none" fill style={styles.words}>
          <AppText kind="lead">{endsAt ? 'On shift' : 'Off shift'}</AppText>
          <Caption>
            {endsAt
              ? `Calls come to you until ${clockText(endsAt)}`
              : 'Calls go to those on shift first'}
          </Caption>
        </Column>
        {endsAt ? (
          <Button
            key="end"
            final
            look="white"
            label="End shift"
            busy={busy}
            onPress={() => run('You are still on shift', () => changeProfile({onShift: false}))}
          />
        ) : (
          <Button
            key="start"
            final
            label="Start shift"
            busy={busy}
            onPress={() => run('Your shift has not started', start)}
          />
        )}
      </Row>
      {endsAt && (
        <View style={styles.track}>
          <View style={[styles.passed, {width: `${Math.max(2, 100 - left * 100)}%`}]} />
        </View>
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {padding: space.md},
  words: {minWidth: textWidth(120)},
  track: {borderRadius: radii.round, backgroundColor: colors.placeholder},
  passed: {height: 5, borderRadius: radii.round, backgroundColor: colors.success},
});
