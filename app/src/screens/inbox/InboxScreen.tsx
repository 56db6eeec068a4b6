import type {UserNotification, NotificationKind} from '@mmt/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useOlderNoticesInfiniteQuery} from '@/api/account/notificationCalls';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {GlassTouchable} from '@/components/ui/Glass';
import {type IconShape, IconTile} from '@/components/ui/AppIcon';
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
} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {Pill} from '@/components/ui/Pill';
import {AppText} from '@/components/ui/AppText';
import {useNameOf} from '@/data/directoryHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useCachedTopic} from '@/data/useCachedTopic';
import {useStoreSelector, useUserSession} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {notificationHeadline, notificationSubject} from '@/sync/notificationWords';
import type {Tone} from '@/theme/tokens';
import {markRead, useOpenNotification} from './useOpenNotification';

const LOOKS: Record<NotificationKind, {shape: IconShape; tone: Tone}> = {
  assigned: {shape: Wrench, tone: 'violet'},
  resolved: {shape: CircleCheck, tone: 'green'},
  critical: {shape: TriangleAlert, tone: 'red'},
  preventive: {shape: CalendarClock, tone: 'blue'},
  machine_down: {shape: TriangleAlert, tone: 'red'},
  reminder: {shape: Bell, tone: 'red'},
  new_request: {shape: Wrench, tone: 'blue'},
  handover: {shape: Wrench, tone: 'amber'},
  reopened: {shape: RotateCcw, tone: 'amber'},
  cancelled: {shape: X, tone: 'grey'},
  comment: {shape: MessageSquare, tone: 'blue'},
  late_entry: {shape: Timer, tone: 'amber'},
};

function NoticeTile({notice}: {notice: UserNotification}): ReactElement {
  const open = useOpenNotification();
  const nameOf = useNameOf();
  return (
    <GlassTouchable onPress={() => open(notice)}>
      <Row top gap="md">
        <IconTile {...LOOKS[notice.kind]} />
        <Column gap="xs" fill>
          <Row spread>
            <AppText kind="strong">{notificationHeadline(notice)}</AppText>
            {!notice.read && <Pill label="New" tone="blue" />}
          </Row>
          {notice.orderNumber !== null && notice.kind !== 'late_entry' && (
            <AppText kind="small">{notificationSubject(notice)}</AppText>
          )}
          {notice.text ? (
            <AppText
              kind="small"
              quiet
              numberOfLines={notice.kind === 'late_entry' ? undefined : 3}
            >
              {notice.text}
            </AppText>
          ) : null}
          <AppText kind="meta" quiet>
            {[notice.byUserId && nameOf(notice.byUserId), whenText(notice.at)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </Column>
      </Row>
    </GlassTouchable>
  );
}

export function InboxScreen(): ReactElement {
  const session = useUserSession();
  const newest = useStoreSelector(state => state.directory.notices);
  const fetching = useCachedTopic('notices', newest !== undefined);
  const older = useOlderNoticesInfiniteQuery(newest?.nextCursor ?? skipToken);
  const {busy, run} = useAsyncAction();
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
            onPress={() => run('They are still unread', () => markRead(session))}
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
          <EmptyView
            icon={Bell}
            title="Nothing new"
            message="Assignments, comments and resolved requests appear here."
          />
        }
      />
    </PlantPage>
  );
}
