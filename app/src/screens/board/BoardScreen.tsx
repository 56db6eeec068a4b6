import type {Board} from '@mmt/domain';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {type IconShape, IconTile} from '@/components/ui/AppIcon';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Backdrop} from '@/components/ui/Gradients';
import {Bell, CircleAlert, CircleCheck, WifiOff} from '@/components/ui/icons';
import {useBoardFeed} from '@/data/boardHooks';
import {useDeviceNow} from '@/data/useNow';
import {useForeground} from '@/device/camera/useForeground';
import {counted, dotted} from '@/format/words';
import {colors, type Tone} from '@/theme/tokens';
import {BoardRow, ROW_HEIGHT} from './BoardRow';
import {useBoardAlarm} from './useBoardAlarm';
import {useWallScale, WallText} from './WallText';

const MARGIN = 36;
const GAP = 16;
/** What the margins, the heading and the foot line take of the height. */
const FRAME_HEIGHT = 200;
const PAGE_MS = 10_000;

const timeAt = (at: string, {organization: {timeZone}}: Board): string =>
  new Date(at).toLocaleTimeString(undefined, {timeZone, timeStyle: 'short'});

interface WallMessageProps {
  icon: IconShape;
  tone: Tone;
  title: string;
  lines?: (string | null | undefined)[];
  color?: string;
  heading?: 1 | 2;
}

function WallMessage({
  icon,
  tone,
  title,
  lines = [],
  color,
  heading = 2,
}: WallMessageProps): ReactElement {
  return (
    <Column fill gap="xl" role={tone === 'green' ? 'status' : 'alert'} style={styles.centred}>
      <IconTile shape={icon} tone={tone} size={240 * useWallScale()} />
      <WallText size={110} heading={heading} color={color} centred numberOfLines={3}>
        {title}
      </WallText>
      {lines.filter(Boolean).map(line => (
        <WallText key={line} size={56} color={color} centred quiet numberOfLines={3}>
          {line}
        </WallText>
      ))}
    </Column>
  );
}

/** More machines than fit take turns. Calls keep their places while they leave room for that. */
function Machines({board: {items}, now}: {board: Board; now: string}): ReactElement {
  const scale = useWallScale();
  const height = useWindowDimensions().height / scale - FRAME_HEIGHT;
  const room = Math.max(1, Math.floor(height / (ROW_HEIGHT + GAP)));
  const calls = items.filter(entry => entry.calledAt).length;
  const pinned = calls < room ? calls : 0;
  const pages = Math.max(1, Math.ceil((items.length - pinned) / (room - pinned)));
  const page = Math.floor(Date.parse(now) / PAGE_MS) % pages;
  const turn = items.slice(pinned, pinned + (page + 1) * (room - pinned)).slice(pinned - room);
  if (items.length === 0) {
    return <WallMessage icon={CircleCheck} tone="green" title="No machine is down" />;
  }
  return (
    <>
      <Column role="list" fill style={{gap: GAP * scale}}>
        {[...items.slice(0, pinned), ...turn].map(entry => (
          <BoardRow key={entry.number} entry={entry} now={now} />
        ))}
      </Column>
      <WallText size={36} quiet centred>
        {dotted(
          `${counted(items.filter(entry => entry.machineDown).length, 'machine')} down`,
          calls > 0 && `${calls} not answered`,
          pages > 1 && `page ${page + 1} of ${pages}`,
        )}
      </WallText>
    </>
  );
}

/** The workshop's wall: stopped machines and calls, to be read from across the room. */
export function BoardScreen({
  address,
  boardKey,
}: {
  address: string;
  boardKey: string;
}): ReactElement {
  const feed = useBoardFeed(address, boardKey);
  const {state, board, aheadMs} = feed;
  const {arm} = useBoardAlarm(feed);
  const scale = useWallScale();
  const now = new Date(Date.parse(useDeviceNow(1000)) + aheadMs).toISOString();
  const inFront = useForeground();
  // The browser lets go of the lock whenever the page is hidden, and has none on plain HTTP.
  useEffect(() => {
    navigator.wakeLock?.request().catch(() => undefined);
  }, [inFront]);

  const frame = {paddingHorizontal: MARGIN * scale, paddingVertical: 24 * scale, gap: GAP * scale};
  if (state === 'lost') {
    const phone = board?.organization.phone;
    return (
      <Column role="main" fill style={[frame, styles.lost]}>
        <WallMessage
          icon={WifiOff}
          tone="alarm"
          color={colors.white}
          heading={1}
          title="No connection to the server"
          lines={[
            'Breakdowns cannot show here until it is back.',
            board && `Last heard from at ${timeAt(board.now, board)}`,
            phone && `For maintenance, ring ${phone}`,
          ]}
        />
      </Column>
    );
  }
  return (
    <Column role="main" fill style={frame}>
      <Backdrop />
      <Row gap="xxl" wrap>
        <WallText size={60} heading={1} fill>
          {board?.organization.name ?? 'Machine Maintenance'}
        </WallText>
        {board && arm && <Button icon={Bell} label="Switch the sound on" onPress={arm} />}
        {board && <WallText size={60}>{timeAt(now, board)}</WallText>}
      </Row>
      {board && <Machines board={board} now={now} />}
      {state === 'revoked' && (
        <WallMessage
          icon={CircleAlert}
          tone="alarm"
          title="This board’s link does not work"
          lines={['It is wrong or was revoked. A manager makes one under Settings, Wall board.']}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
  lost: {backgroundColor: colors.viewfinder},
});
