import type {ReactElement, ReactNode} from 'react';
import {KeptPicture, ThumbFrame} from '@/components/plant/photos/PhotoThumb';
import {AppText, Caption, Hint} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {CircleAlert} from '@/components/ui/icons';
import {IconLine, Pill} from '@/components/ui/Pill';
import {changeText, changeTitle, type QueueEntry} from '@/data/queueHooks';
import {whenText} from '@/format/dates';
import {listed} from '@/format/words';
import {colors} from '@/theme/tokens';

const STATES = {
  waiting: {label: 'Waiting', tone: 'amber'},
  failed: {label: 'Failed', tone: 'red'},
  refused: {label: 'Not sent', tone: 'red'},
} as const;

interface QueuedPanelProps {
  entry: QueueEntry;
  followers: QueueEntry[];
  children?: ReactNode;
}

export function QueuedPanel({entry, followers, children}: QueuedPanelProps): ReactElement {
  const {change, state, reason} = entry;
  const text = changeText(change);
  const photoIds = [entry, ...followers].flatMap(each =>
    each.change.type === 'photo' ? each.change.body.id : [],
  );
  const others = followers
    .filter(each => each.change.type !== 'photo')
    .map(each => changeTitle(each.change));
  return (
    <GlassPanel testID="queued-change">
      <Column gap="xs">
        <Row spread top>
          <AppText kind="lead" fill>
            {changeTitle(change)}
          </AppText>
          <Pill {...STATES[state]} />
        </Row>
        <Caption>
          {entry.subject} · {whenText(change.body.occurredAt ?? entry.place)}
        </Caption>
      </Column>
      {text ? <AppText selectable>{text}</AppText> : null}
      {photoIds.length > 0 && (
        <Row wrap>
          {photoIds.map((id, index) => (
            <ThumbFrame key={id}>
              <KeptPicture id={id} label={`Photo ${index + 1}`} />
            </ThumbFrame>
          ))}
        </Row>
      )}
      {others.length > 0 && <Hint>Kept with it: {listed(others)}</Hint>}
      {reason ? (
        <IconLine icon={CircleAlert} color={colors.error}>
          {reason}
        </IconLine>
      ) : null}
      {children}
    </GlassPanel>
  );
}
