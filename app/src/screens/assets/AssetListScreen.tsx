import {type Asset, ASSET_STATUSES, type AssetStatus, conditionOf} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useState} from 'react';
import {ImportExport} from '@/components/plant/ImportExport';
import {LocationFilter} from '@/components/plant/LocationFilter';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordTile} from '@/components/plant/RecordTile';
import type {SectionProps} from '@/components/plant/routing';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import type {TableColumn} from '@/components/ui/DataTable';
import {Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Printer, QrCode} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {Pill} from '@/components/ui/Pill';
import {SearchField} from '@/components/ui/InputField';
import {AppText, Caption} from '@/components/ui/AppText';
import {PageAction} from '@/components/ui/PageAction';
import {useMe} from '@/data/sessionHooks';
import {assetLine, capitalized, counted} from '@/format/words';
import {CONDITIONS} from './conditions';
import {useFilteredAssets} from './useFilteredAssets';

function ConditionPill({asset}: {asset: Asset}): ReactElement {
  const {label, tone} = CONDITIONS[conditionOf(asset)];
  return <Pill label={label} tone={tone} />;
}

const COLUMNS: TableColumn<Asset>[] = [
  {title: 'Name', flex: 4, cell: ({name}) => <AppText numberOfLines={2}>{name}</AppText>},
  {title: 'Tag', flex: 2.5, cell: asset => asset.tag},
  {title: 'Location', flex: 3, cell: asset => asset.location},
  {title: 'Model', flex: 2.5, cell: asset => asset.model},
  {title: 'Serial', flex: 2.5, cell: asset => asset.serial},
  {title: 'Status', flex: 2.5, cell: asset => <ConditionPill asset={asset} />},
];

export function AssetListScreen({
  navigation: section,
  route,
}: SectionProps<'Assets'>): ReactElement {
  const navigation = useNavigation();
  const manager = useMe().role === 'manager';
  const [search, setSearch] = useState('');
  const words = useDeferredValue(search.trim());
  const status = ASSET_STATUSES.find(each => each === route.params?.status);
  const location = route.params?.location;
  const filter = {q: words || undefined, status, location};
  const {shown, hidden, ...progress} = useFilteredAssets(filter);

  const narrowTo = (wanted?: AssetStatus): void => section.setParams({status: wanted});
  const open = ({id}: Asset): void => navigation.navigate('Asset', {id});
  const add = {label: 'Add asset', onPress: () => navigation.navigate('AssetForm')};
  // Labels and posters start from what the list shows.
  const printLabels = (): void => navigation.navigate('TagLabel', filter);
  const printPosters = (): void => navigation.navigate('Posters', {location});
  function clear(): void {
    setSearch('');
    section.setParams({status: undefined, location: undefined});
  }

  return (
    <PlantPage
      title="Assets"
      scroll={false}
      addInHeader
      needsConnection={manager}
      add={manager ? add : undefined}
      actions={
        manager && (
          <>
            <ImportExport
              kind="assets"
              filters={{...filter, status: status ?? ['running', 'down']}}
            />
            <PageAction label="Print labels" icon={Printer} onPress={printLabels} />
            <PageAction label="Posters" icon={QrCode} onPress={printPosters} />
          </>
        )
      }
    >
      <Row>
        <SearchField label="Search by name, tag or location" value={search} onChange={setSearch} />
      </Row>
      <ChipStrip>
        <LocationFilter value={location} onChange={next => section.setParams({location: next})} />
        {ASSET_STATUSES.map(each => (
          <Chip
            key={each}
            label={capitalized(each)}
            checked={each === status}
            onPress={() => narrowTo(each === status ? undefined : each)}
          />
        ))}
      </ChipStrip>
      {shown.length + hidden > 0 && (
        <Caption>
          {counted(shown.length, 'asset')}
          {hidden > 0 && ` · ${hidden.toLocaleString()} archived not shown`}
        </Caption>
      )}
      <PagedList
        key={`${status} ${location} ${words}`}
        {...progress}
        items={shown}
        card={asset => (
          <RecordTile
            testID="asset-row"
            name={asset.name}
            detail={assetLine(asset)}
            leading={<IconTile shape={Factory} />}
            trailing={<ConditionPill asset={asset} />}
            onPress={() => open(asset)}
          />
        )}
        table={{columns: COLUMNS, onOpen: open, rowTestID: 'asset-row'}}
        onClearFilters={status || location || words ? clear : undefined}
        empty={
          <EmptyView
            icon={Factory}
            title={hidden > 0 ? 'No machines in use' : 'No machines yet'}
            message={
              manager
                ? 'Add a machine and give it a tag, so that anyone can scan it.'
                : 'A manager adds them here.'
            }
          >
            {manager && <Button look="tinted" label="Add a machine" onPress={add.onPress} />}
          </EmptyView>
        }
      />
    </PlantPage>
  );
}
