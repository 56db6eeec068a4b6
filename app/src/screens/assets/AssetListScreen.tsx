import {type Asset, ASSET_STATUSES, type AssetStatus} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {assetLine} from '../../components/plant/AssetChooser';
import {AssetMark} from '../../components/plant/Marks';
import {PlantPage} from '../../components/plant/PlantPage';
import {RecordTile} from '../../components/plant/RecordTile';
import type {SectionProps} from '../../components/plant/routing';
import {Blank} from '../../components/ui/Blank';
import {Button, GlyphButton} from '../../components/ui/Buttons';
import {Chip, ChipStrip} from '../../components/ui/Chips';
import type {TableColumn} from '../../components/ui/DataTable';
import {Row, useWide} from '../../components/ui/Flex';
import {GlyphTile} from '../../components/ui/Glyph';
import {Factory, Printer} from '../../components/ui/glyphs';
import {PagedList} from '../../components/ui/PagedList';
import {SearchBox} from '../../components/ui/TextBox';
import {Txt} from '../../components/ui/Txt';
import {useAssets} from '../../data/assetHooks';
import {useMe} from '../../data/workspaceHooks';
import {capitalized, counted} from '../../format/words';

const COLUMNS: TableColumn<Asset>[] = [
  {title: 'Name', flex: 4, cell: ({name}) => <Txt numberOfLines={2}>{name}</Txt>},
  {title: 'Tag', flex: 2.5, cell: asset => asset.tag},
  {title: 'Location', flex: 3, cell: asset => asset.location},
  {title: 'Model', flex: 2.5, cell: asset => asset.model},
  {title: 'Serial', flex: 2.5, cell: asset => asset.serial},
  {title: 'Status', flex: 1.6, cell: ({status}) => <AssetMark status={status} />},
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
    glyph: Printer,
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
      actions={
        manager && (wide ? <Button look="white" {...labels} /> : <GlyphButton {...labels} />)
      }
    >
      <Row>
        <SearchBox label="Search by name, tag or location" value={search} onChange={setSearch} />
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
        <Txt kind="meta" quiet>
          {counted(shown.length, 'asset')}
          {hidden > 0 && ` · ${hidden.toLocaleString()} archived not shown`}
        </Txt>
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
            leading={<GlyphTile shape={Factory} />}
            trailing={<AssetMark status={asset.status} />}
            onPress={() => open(asset)}
          />
        )}
        table={{columns: COLUMNS, onOpen: open, rowTestID: 'asset-row'}}
        onClearFilters={status || words ? clear : undefined}
        empty={
          <Blank
            glyph={Factory}
            title={hidden > 0 ? 'No machines in use' : 'No machines yet'}
            message={
              manager
                ? 'Add a machine and give it a tag, so that anyone can scan it.'
                : 'A manager adds them here.'
            }
          >
            {manager && <Button look="tinted" label="Add a machine" onPress={add.onPress} />}
          </Blank>
        }
      />
    </PlantPage>
  );
}
