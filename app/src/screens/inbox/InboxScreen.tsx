import type {Notice, NoticeKind} from '@mmt/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useOlderNoticesInfiniteQuery} from '../../api/account/noticeCalls';
import {PlantPage} from '../../components/plant/PlantPage';
import {Blank} from '../../components/ui/Blank';
import {Button} from '../../components/ui/Buttons';
import {Column, Row} from '../../components/ui/Flex';
import {GlassTap} from '../../components/ui/Glass';
import {type GlyphShape, GlyphTile} from '../../components/ui/Glyph';
import {
  Bell,
  CalendarClock,
  CircleCheck,
  MessageSquare,
  RotateCcw,
  Timer,
  TriangleAlert,
  Wrench,
  X,
} from '../../components/ui/glyphs';
import {PagedList} from '../../components/ui/PagedList';
import {Pill} from '../../components/ui/Pill';
import {Txt} from '../../components/ui/Txt';
import {useNameOf} from '../../data/directoryHooks';
import {useAttempt} from '../../data/useAttempt';
import {useMirrored} from '../../data/useMirrored';
import {usePersonal, useWorkspace} from '../../data/workspaceHooks';
import {whenText} from '../../format/dates';
import {noticeHeadline, noticeSubject} from '../../sync/noticeWords';
import type {Tone} from '../../theme/tokens';
import {markRead, useOpenNotice} from './useOpenNotice';

const LOOKS: Record<NoticeKind, {shape: GlyphShape; tone: Tone}> = {
  assigned: {shape: Wrench, tone: 'violet'},
  resolved: {shape: CircleCheck, tone: 'green'},
  critical: {shape: TriangleAlert, tone: 'red'},
  preventive: {shape: CalendarClock, tone: 'blue'},
  machine_down: {shape: TriangleAlert, tone: 'red'},
  reopened: {shape: RotateCcw, tone: 'amber'},
  cancelled: {shape: X, tone: 'grey'},
  comment: {shape: MessageSquare, tone: 'blue'},
  late_entry: {shape: Timer, tone: 'amber'},
};

function NoticeTile({notice}: {notice: Notice}): ReactElement {
  const open = useOpenNotice();
  const nameOf = useNameOf();
  return (
    <GlassTap onPress={() => open(notice)}>
      <Row top gap="md">
        <GlyphTile {...LOOKS[notice.kind]} />
        <Column gap="xs" fill>
          <Row spread>
            <Txt kind="strong">{noticeHeadline(notice)}</Txt>
            {!notice.read && <Pill label="New" tone="blue" />}
          </Row>
          {notice.orderNumber !== null && notice.kind !== 'late_entry' && (
            <Txt kind="small">{noticeSubject(notice)}</Txt>
          )}
          {notice.text ? (
            <Txt kind="small" quiet numberOfLines={notice.kind === 'late_entry' ? undefined : 3}>
              {notice.text}
            </Txt>
          ) : null}
          <Txt kind="meta" quiet>
            {[notice.byUserId && nameOf(notice.byUserId), whenText(notice.at)]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
        </Column>
      </Row>
    </GlassTap>
  );
}

export function InboxScreen(): ReactElement {
  const workspace = useWorkspace();
  const newest = usePersonal(state => state.directory.notices);
  const fetching = useMirrored('notices', newest !== undefined);
  const older = useOlderNoticesInfiniteQuery(newest?.nextCursor ?? skipToken);
  const {busy, run} = useAttempt();
  const notices = [newest, ...(older.currentData?.pages ?? [])].flatMap(page => page?.items ?? []);
  return (
    <PlantPage
      narrow
      title="Notifications"
      scroll={false}
      actions={
        Boolean(newest?.unread) && (
          <Button
            look="link"
            label="Mark all read"
            busy={busy}
            onPress={() => run('They are still unread', () => markRead(workspace))}
          />
        )
      }
    >
      <PagedList
        {...fetching}
        items={notices}
        card={notice => <NoticeTile notice={notice} />}
        loadMore={
          older.hasNextPage && !older.isError ? () => void older.fetchNextPage() : undefined
        }
        empty={
          <Blank
            glyph={Bell}
            title="Nothing new"
            message="Assignments, comments and resolved requests appear here."
          />
        }
      />
    </PlantPage>
  );
}
