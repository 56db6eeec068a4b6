import {type Overview, STATUS_NAMES, STATUSES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row, useWide} from '@/components/ui/Flex';
import {Hero} from '@/components/ui/Hero';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {colors, radii, space} from '@/theme/tokens';
import {useOpenList} from './OrdersSection';

export function StatusCounts({counts}: {counts?: Overview['byStatus']}): ReactElement {
  const openList = useOpenList();
  const wide = useWide();
  return (
    <Hero>
      <Row wrap style={styles.grid}>
        {STATUSES.map(status => {
          const count = counts?.[status].toLocaleString() ?? '–';
          return (
            <Touchable
              key={status}
              aria-label={`${count} ${STATUS_NAMES[status]}`}
              onPress={() => openList({status: [status]})}
              style={[styles.count, wide && styles.even]}
            >
              <AppText kind="greeting" color={colors.white}>
                {count}
              </AppText>
              <AppText kind="meta" color={colors.white}>
                {STATUS_NAMES[status]}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  count: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.onHeroBorder,
    backgroundColor: colors.onHero,
  },
  even: {minWidth: '12%', paddingVertical: space.lg},
});
