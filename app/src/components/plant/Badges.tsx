import {type AssetStatus, type Priority, type Status, STATUS_NAMES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {capitalized} from '@/format/words';
import {ASSET_TONES, PRIORITY_TONES, STATUS_TONES} from '@/theme/statusTones';
import {colors} from '@/theme/tokens';
import {Row} from '@/components/ui/Flex';
import {CloudOff} from '@/components/ui/icons';
import {Avatar, IconLine, Pill} from '@/components/ui/Pill';
import {AppText} from '@/components/ui/AppText';

export function OrderStatusBadge({status}: {status: Status}): ReactElement {
  return <Pill label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}

export function PriorityBadge({priority}: {priority: Priority}): ReactElement {
  return <Pill label={capitalized(priority)} tone={PRIORITY_TONES[priority]} />;
}

export function AssetStatusBadge({status}: {status: AssetStatus}): ReactElement {
  return <Pill label={capitalized(status)} tone={ASSET_TONES[status]} />;
}

export function PendingBadge(): ReactElement {
  return (
    <IconLine kind="meta" icon={CloudOff} color={colors.pending}>
      Pending sync
    </IconLine>
  );
}

/** The start of a line of text about an order that keeps its machine down. */
export function DownMark({followed}: {followed: boolean}): ReactElement {
  return (
    <>
      <AppText kind="pill" color={colors.error}>
        Machine down
      </AppText>
      {followed && ' · '}
    </>
  );
}

/** The first of some people, and how many more there are. A `plain` one has no avatar. */
export function AssigneesBadge({names, plain}: {names: string[]; plain?: boolean}): ReactElement {
  const [first] = names;
  return (
    <Row gap="xs" style={styles.fit}>
      {first !== undefined && !plain && <Avatar name={first} size={22} />}
      <AppText kind={plain ? 'meta' : 'small'} quiet={first === undefined} numberOfLines={1}>
        {first ?? 'Unassigned'}
      </AppText>
      {names.length > 1 && <AppText kind="pill">+{names.length - 1}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({fit: {flexShrink: 1, maxWidth: '100%'}});
