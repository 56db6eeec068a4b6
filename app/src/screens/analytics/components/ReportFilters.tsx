import {type AnalyticsQuery, nameWithTag} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {AssetChooser} from '@/components/plant/AssetChooser';
import {DaySpanSheet, recentMonths} from '@/components/plant/DaySpanSheet';
import {LocationFilter} from '@/components/plant/LocationFilter';
import {Banner} from '@/components/ui/Banner';
import {Chip, ChipCloud, FilterChip} from '@/components/ui/Chips';
import {Calendar} from '@/components/ui/icons';
import {useAsset} from '@/data/assetHooks';
import {spanText} from '@/format/dates';
import type {ReportQuery} from '@/screens/analytics/useReportQuery';
import {usePlantToday} from '../useReportQuery';

interface ReportFiltersProps extends ReportQuery {
  onChange(params: Partial<AnalyticsQuery>): void;
  rangeOnly?: boolean;
}

export function ReportFilters({
  asked,
  replaced,
  onChange,
  rangeOnly,
}: ReportFiltersProps): ReactElement {
  const {asset} = useAsset(asked.assetId);
  const [choosing, setChoosing] = useState<'days' | 'asset'>();
  const close = (): void => setChoosing(undefined);
  return (
    <>
      <ChipCloud>
        <Chip label={spanText(asked) ?? ''} icon={Calendar} onPress={() => setChoosing('days')} />
        {Object.entries(recentMonths(usePlantToday())).map(([label, span]) => {
          const chosen = span.from === asked.from && span.to === asked.to;
          const toggle = (): void => onChange(chosen ? {from: undefined, to: undefined} : span);
          return <Chip key={label} label={label} checked={chosen} onPress={toggle} />;
        })}
        {!rangeOnly && (
          <>
            <LocationFilter value={asked.location} onChange={location => onChange({location})} />
            <FilterChip
              label="Asset"
              value={asked.assetId && (asset ? nameWithTag(asset) : 'Unknown')}
              onOpen={() => setChoosing('asset')}
              onClear={() => onChange({assetId: undefined})}
            />
          </>
        )}
      </ChipCloud>
      {replaced && (
        <Banner
          tone="amber"
          title="Showing the last 12 months"
          message="The link’s range or filter could not be read. A range needs a From and a To."
        />
      )}
      {choosing === 'days' && (
        <DaySpanSheet closed title="Date range" span={asked} onChoose={onChange} onClose={close} />
      )}
      {choosing === 'asset' && (
        <AssetChooser
          withArchived
          onChoose={({id}) => onChange({assetId: id, location: undefined})}
          onClose={close}
        />
      )}
    </>
  );
}
