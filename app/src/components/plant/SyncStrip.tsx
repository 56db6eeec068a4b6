import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useHoldup, useQueueCounts} from '@/data/queueHooks';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {useOnline} from '@/data/sessionHooks';
import {counted} from '@/format/words';
import {radii, space, tones} from '@/theme/tokens';
import {Row} from '@/components/ui/Flex';
import {AppIcon, type IconShape} from '@/components/ui/AppIcon';
import {ChevronRight, CircleAlert, CloudUpload, WifiOff} from '@/components/ui/icons';
import {IconLine} from '@/components/ui/Pill';
import {Touchable} from '@/components/ui/Touchable';

/** Sending that takes less than this is not worth a notice that moves the page. */
const SLOW_MS = 4000;

export interface SyncNews {
  tone: 'amber' | 'red';
  icon: IconShape;
  title: string;
  message: string;
}

/** What a person should know about the connection and their queue, if anything. */
export function useSyncNews(needsConnection = false): SyncNews | undefined {
  const online = useOnline();
  const {waiting, notSent, untold} = useQueueCounts();
  const holdup = useHoldup();
  const slow = useDebouncedValue(waiting > 0, SLOW_MS) && waiting > 0;
  const waits = `${counted(waiting, 'change')} waiting`;
  if (!online) {
    const safe = waiting > 0 ? waits : 'Your work is saved on this device';
    const message = needsConnection ? 'Changes here need a connection' : safe;
    return {
      tone: 'amber',
      icon: WifiOff,
      title: 'Offline',
      message: notSent > 0 ? `${message}, ${notSent} not sent` : message,
    };
  }
  if (notSent > 0) {
    return {
      tone: 'red',
      icon: CircleAlert,
      title: `${counted(notSent, 'change')} not sent`,
      message: untold ? 'Maintenance not told' : 'Review',
    };
  }
  if (holdup && waiting > 0) {
    return {tone: 'amber', icon: CircleAlert, title: waits, message: holdup};
  }
  return slow ? {tone: 'amber', icon: CloudUpload, title: 'Sending', message: waits} : undefined;
}

export function SyncStrip({needsConnection}: {needsConnection?: boolean}): ReactElement | null {
  const navigation = useNavigation();
  const news = useSyncNews(needsConnection);
  if (!news) {
    return null;
  }
  const {text, fill} = tones[news.tone];
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={styles.target}>
      <Row spread style={[styles.strip, {backgroundColor: fill}]}>
        <IconLine icon={news.icon} color={text}>
          {news.title} · {news.message}
        </IconLine>
        <AppIcon shape={ChevronRight} size={16} color={text} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {marginVertical: -space.sm},
  strip: {paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radii.field},
});
