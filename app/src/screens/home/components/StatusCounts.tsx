import {
  isFinal,
  LIVE_STATUSES,
  type Overview,
  type Status,
  STATUS_NAMES,
  STATUSES,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Row, useWide} from '@/components/ui/Flex';
import {Hero} from '@/components/ui/Hero';
import {Touchable} from '@/components/ui/Touchable';
import {useOpenList} from '@/screens/orderList/useOpenList';
import {colors, radii, space} from '@/theme/tokens';

/** What is over and done with is counted quietly, under the rest. */
export function StatusCounts({counts}: {counts?: Overview['byStatus']}): ReactElement {
  const openList = useOpenList();
  const wide = useWide();
  const countOf = (status: Status): string => counts?.[status].toLocaleString() ?? '–';
  return (
    <Hero>
      <Row wrap style={styles.grid}>
        {LIVE_STATUSES.map(status => (
          <Touchable
            key={status}
            aria-label={`${countOf(status)} ${STATUS_NAMES[status]}`}
            onPress={() => openList({status: [status]})}
            style={[styles.count, wide && styles.even]}
          >
            <AppText kind="greeting" color={colors.white}>
              {countOf(status)}
            </AppText>
            <AppText kind="meta" color={colors.white}>
              {STATUS_NAMES[status]}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row wrap gap="xl" style={styles.quiet}>
        {STATUSES.filter(isFinal).map(status => (
          <Touchable key={status} onPress={() => openList({status: [status]})}>
            <AppText kind="meta" color={colors.white}>
              {countOf(status)} {STATUS_NAMES[status]}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  count: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.onHeroBorder,
    backgroundColor: colors.onHero,
  },
  even: {minWidth: '16%', paddingVertical: space.lg},
  quiet: {justifyContent: 'center', marginVertical: -space.md},
});
