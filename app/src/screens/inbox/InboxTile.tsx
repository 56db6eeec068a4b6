import {
  notificationHeadline,
  type NotificationKind,
  notificationPlace,
  notificationSubject,
  type UserNotification,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {type IconShape, IconTile} from '@/components/ui/AppIcon';
import {AppText, Caption, Hint} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Flex';
import {GlassTouchable} from '@/components/ui/Glass';
import {
  Bell,
  CalendarClock,
  CircleCheck,
  ClipboardList,
  MessageSquare,
  RotateCcw,
  Timer,
  TriangleAlert,
  Users,
  Wrench,
  X,
} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {useNameOf} from '@/data/directoryHooks';
import {whenText} from '@/format/dates';
import {dotted} from '@/format/words';
import {colors, type Tone} from '@/theme/tokens';
import {useOpenNotification} from './useOpenNotification';

const LOOKS: Record<NotificationKind, {shape: IconShape; tone: Tone}> = {
  machine_down: {shape: TriangleAlert, tone: 'red'},
  critical: {shape: TriangleAlert, tone: 'red'},
  reminder: {shape: Bell, tone: 'red'},
  new_request: {shape: ClipboardList, tone: 'blue'},
  assigned: {shape: Wrench, tone: 'violet'},
  preventive: {shape: CalendarClock, tone: 'blue'},
  handover: {shape: Users, tone: 'amber'},
  resolved: {shape: CircleCheck, tone: 'green'},
  reopened: {shape: RotateCcw, tone: 'amber'},
  cancelled: {shape: X, tone: 'grey'},
  comment: {shape: MessageSquare, tone: 'blue'},
  late_entry: {shape: Timer, tone: 'amber'},
};

export function InboxTile({notification}: {notification: UserNotification}): ReactElement {
  const open = useOpenNotification();
  const nameOf = useNameOf();
  const {kind, read, text, at, byUserId, byName, machineDown, orderNumber, asset} = notification;
  const {shape, tone} = LOOKS[kind];
  return (
    <GlassTouchable onPress={() => open(notification)}>
      <Row top gap="md">
        <IconTile shape={shape} tone={machineDown ? 'alarm' : tone} />
        <Column gap="xs" fill>
          <Row spread wrap>
            <AppText kind="strong">{notificationHeadline(notification)}</AppText>
            {!read && <Pill label="New" tone="blue" />}
          </Row>
          {orderNumber !== null && (
            <AppText kind="small">{notificationSubject(notification)}</AppText>
          )}
          {asset && (
            <AppText kind="small" color={machineDown ? colors.error : colors.secondary}>
              {(machineDown ? 'Down: ' : '') + notificationPlace(notification)}
            </AppText>
          )}
          {text ? <Hint numberOfLines={kind === 'late_entry' ? undefined : 3}>{text}</Hint> : null}
          <Caption>{dotted(byName ?? (byUserId && nameOf(byUserId)), whenText(at))}</Caption>
        </Column>
      </Row>
    </GlassTouchable>
  );
}
