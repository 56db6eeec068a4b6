import {type Asset, ASSET_STATUSES, type AssetStatus} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {assetLine} from '@/components/plant/AssetChooser';
import {AssetStatusBadge} from '@/components/plant/Badges';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordTile} from '@/components/plant/RecordTile';
import type {SectionProps} from '@/components/plant/routing';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button, IconButton} from '@/components/ui/Buttons';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import type {TableColumn} from '@/components/ui/DataTable';
import {Row, useWide} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Printer} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {AppText} from '@/components/ui/AppText';
import {useAssets} from '@/data/assetHooks';
import {useMe} from '@/data/sessionHooks';
import {capitalized, counted} from '@/format/words';

const COLUMNS: TableColumn<Asset>[] = [
  {title: 'Name', flex: 4, cell: ({name}) => <AppText numberOfLines={2}>{name}</AppText>},
  {title: 'Tag', flex: 2.5, cell: asset => asset.tag},
  {title: 'Location', flex: 3, cell: asset => asset.location},
  {title: 'Model', flex: 2.5, cell: asset => asset.model},
  {title: 'Serial', flex: 2.5, cell: asset => asset.serial},
  {title: 'Status', flex: 1.6, cell: ({status}) => <AssetStatusBadge status={status} />},
];

export function AssetListScreen({
  navigation: section,
  route,
}: SectionProps<'Assets'>): ReactElement {
  const navigation = useNavigation();
  const wide = useWide();
  const manager = useMe().role === 'manager';
  const [search, setSearch] = useState('');
  const words = useDeferredValue(search.trim());
  const {assets, ...progress} = useAssets(search);
  const status = ASSET_STATUSES.find(each => each === route.params?.status);
  const shown = useMemo(
    () => assets.filter(asset => (status ? asset.status === status : asset.status !== 'archived')),
    [assets, status],
  );
  const hidden = status ? 0 : assets.length - shown.length;

  const narrowTo = (wanted?: AssetStatus): void => section.setParams({status: wanted});
  const open = ({id}: Asset): void => navigation.navigate('Asset', {id});
  const add = {label: 'Add asset', onPress: () => navigation.navigate('AssetForm')};
  const labels = {
    label: 'Print labels',
    icon: Printer,
    onPress: () => navigation.navigate('TagLabel'),
  };
  function clear(): void {
    setSearch('');
    narrowTo(undefined);
  }

  return (
    <PlantPage
      title="Assets"
      scroll={false}
      addInHeader
      needsConnection={manager}
      add={manager ? add : undefined}
      actions={manager && (wide ? <Button look="white" {...labels} /> : <IconButton {...labels} />)}
    >
      <Row>
        <SearchField label="Search by name, tag or location" value={search} onChange={setSearch} />
      </Row>
      <ChipStrip>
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
        <AppText kind="meta" quiet>
          {counted(shown.length, 'asset')}
          {hidden > 0 && ` · ${hidden.toLocaleString()} archived not shown`}
        </AppText>
      )}
      <PagedList
        key={`${status} ${words}`}
        {...progress}
        items={shown}
        card={asset => (
          <RecordTile
            testID="asset-row"
            name={asset.name}
            detail={assetLine(asset)}
            leading={<IconTile shape={Factory} />}
            trailing={<AssetStatusBadge status={asset.status} />}
            onPress={() => open(asset)}
          />
        )}
        table={{columns: COLUMNS, onOpen: open, rowTestID: 'asset-row'}}
        onClearFilters={status || words ? clear : undefined}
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
