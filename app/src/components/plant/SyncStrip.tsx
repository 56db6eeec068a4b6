import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useQueueCounts} from '../../data/queueHooks';
import {useSettled} from '../../data/useSettled';
import {useOnline} from '../../data/workspaceHooks';
import {counted} from '../../format/words';
import {radii, space, tones} from '../../theme/tokens';
import {Row} from '../ui/Flex';
import {Glyph, type GlyphShape} from '../ui/Glyph';
import {ChevronRight, CircleAlert, CloudUpload, WifiOff} from '../ui/glyphs';
import {GlyphLine} from '../ui/Pill';
import {Tap} from '../ui/Tap';

/** Sending that takes less than this is not worth a notice that moves the page. */
const SLOW_MS = 4000;

export interface SyncNews {
  tone: 'amber' | 'red';
  glyph: GlyphShape;
  title: string;
  message: string;
}

/** What a person should know about the connection and their queue, if anything. */
export function useSyncNews(needsConnection = false): SyncNews | undefined {
  const online = useOnline();
  const {waiting, notSent, untold} = useQueueCounts();
  const slow = useSettled(waiting > 0, SLOW_MS) && waiting > 0;
  const waits = `${counted(waiting, 'change')} waiting`;
  if (!online) {
    const safe = waiting > 0 ? waits : 'Your work is saved on this device';
    const message = needsConnection ? 'Changes here need a connection' : safe;
    return {
      tone: 'amber',
      glyph: WifiOff,
      title: 'Offline',
      message: notSent > 0 ? `${message}, ${notSent} not sent` : message,
    };
  }
  if (notSent > 0) {
    return {
      tone: 'red',
      glyph: CircleAlert,
      title: `${counted(notSent, 'change')} not sent`,
      message: untold ? 'Maintenance not told' : 'Review',
    };
  }
  return slow ? {tone: 'amber', glyph: CloudUpload, title: 'Sending', message: waits} : undefined;
}

export function SyncStrip({needsConnection}: {needsConnection?: boolean}): ReactElement | null {
  const navigation = useNavigation();
  const news = useSyncNews(needsConnection);
  if (!news) {
    return null;
  }
  const {text, fill} = tones[news.tone];
  return (
    <Tap onPress={() => navigation.navigate('Sync')} style={styles.target}>
      <Row spread style={[styles.strip, {backgroundColor: fill}]}>
        <GlyphLine glyph={news.glyph} color={text}>
          {news.title} · {news.message}
        </GlyphLine>
        <Glyph shape={ChevronRight} size={16} color={text} />
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {marginVertical: -space.sm},
  strip: {paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radii.field},
});
