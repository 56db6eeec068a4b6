import {type AnalyticsQuery, analyticsQuery, dayIn} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {usePlantFiguresQuery} from '@/api/analytics/analyticsCalls';
import {AssetChooser} from '@/components/plant/AssetChooser';
import {DaySpanSheet} from '@/components/plant/DaySpanSheet';
import {PlantPage} from '@/components/plant/PlantPage';
import type {SectionProps} from '@/components/plant/routing';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Chip, FilterChip} from '@/components/ui/Chips';
import {Row} from '@/components/ui/Flex';
import {Calendar} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useAsset} from '@/data/assetHooks';
import {fetchingOf} from '@/data/fetchingOf';
import {useNow} from '@/data/useNow';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {useOrganization, useStoreSelector} from '@/data/sessionHooks';
import {spanText} from '@/format/dates';
import {Breakdowns} from './components/Breakdowns';
import {KeyFigures} from './components/KeyFigures';

/** This month and the eleven before it. */
function lastTwelveMonths(today: string): AnalyticsQuery {
  const first = new Date(`${today.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() - 11);
  return {from: first.toISOString().slice(0, 10), to: today};
}

export function AnalyticsScreen({navigation, route}: SectionProps<'Analytics'>): ReactElement {
  const {timeZone} = useOrganization();
  const usual = lastTwelveMonths(dayIn(useNow(), timeZone));
  const {from = usual.from, to = usual.to, assetId} = route.params ?? {};
  // A URL can hold anything, and the chips show what was used instead.
  const asked = analyticsQuery.safeParse({from, to, assetId}).data ?? usual;
  const query = usePlantFiguresQuery(asked);
  const {currentData: figures, refetch} = query;
  const {error, refresh} = fetchingOf(query);
  const {asset} = useAsset(asked.assetId);
  const [choosing, setChoosing] = useState<'days' | 'asset'>();
  const close = (): void => setChoosing(undefined);
  // It is asked again when it comes to the front, and while it is there as orders change.
  const shown = useIsFocused();
  const changed = useDebouncedValue(useStoreSelector(state => state.orders));
  useEffect(() => void (shown && refetch()), [shown, changed, refetch]);

  return (
    <PlantPage title="Analytics" onRefresh={refresh}>
      <Row wrap>
        <Chip label={spanText(asked) ?? ''} icon={Calendar} onPress={() => setChoosing('days')} />
        <FilterChip
          label="Asset"
          value={asked.assetId && (asset?.name ?? 'Unknown')}
          onOpen={() => setChoosing('asset')}
          onClear={() => navigation.setParams({assetId: undefined})}
        />
      </Row>
      {error ? (
        <LoadFailed message={error} onRetry={refresh} />
      ) : figures ? (
        <>
          <KeyFigures figures={figures} />
          <Breakdowns key={JSON.stringify(asked)} figures={figures} />
        </>
      ) : (
        <SkeletonCards />
      )}
      {choosing === 'days' && (
        <DaySpanSheet
          title="Date range"
          span={asked}
          onChoose={span => navigation.setParams({...span, assetId: asked.assetId})}
          onClose={close}
        />
      )}
      {choosing === 'asset' && (
        <AssetChooser
          withArchived
          onChoose={({id}) => navigation.setParams({...asked, assetId: id})}
          onClose={close}
        />
      )}
    </PlantPage>
  );
}
