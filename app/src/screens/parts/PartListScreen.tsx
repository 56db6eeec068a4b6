import {type Part, partSearch} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ImportExport} from '@/components/plant/ImportExport';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordTile} from '@/components/plant/RecordTile';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import type {TableColumn} from '@/components/ui/DataTable';
import {Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {Package} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {AppText, Caption} from '@/components/ui/AppText';
import {useCatalogue} from '@/data/partHooks';
import {useMoney} from '@/data/sessionHooks';
import {useSearch} from '@/data/useSearch';
import {counted, dotted} from '@/format/words';
import {CatalogueSheet} from './components/CatalogueSheet';

const columnsWith = (money: (amount: number | null) => string): TableColumn<Part>[] => [
  {title: 'Name', flex: 5, cell: ({name}) => <AppText numberOfLines={2}>{name}</AppText>},
  {title: 'Part number', flex: 3, cell: part => part.partNumber},
  {title: 'Unit', flex: 2, cell: part => part.unit},
  {
    title: 'Unit cost',
    flex: 2,
    cell: part => <AppText kind="strong">{money(part.unitCost)}</AppText>,
  },
];

export function PartListScreen(): ReactElement {
  const navigation = useNavigation();
  const money = useMoney();
  const {parts, ...progress} = useCatalogue();
  const [search, setSearch] = useState('');
  const words = search.trim();
  const [opened, setOpened] = useState<{part?: Part}>();
  const shown = useSearch(partSearch, parts, search);
  const add = (): void => setOpened({});

  return (
    <PlantPage
      needsConnection
      title="Parts"
      scroll={false}
      actions={<ImportExport kind="parts" filters={{q: words}} />}
      addInHeader
      add={{label: 'Add part', onPress: add}}
    >
      <Row>
        <SearchField label="Search name or part number" value={search} onChange={setSearch} />
      </Row>
      {shown.length > 0 && <Caption>{counted(shown.length, 'part')}</Caption>}
      <PagedList
        key={words}
        {...progress}
        items={shown}
        card={part => (
          <RecordTile
            testID="part-row"
            name={part.name}
            detail={dotted(part.partNumber, `per ${part.unit}`)}
            leading={<IconTile shape={Package} />}
            trailing={<AppText kind="strong">{money(part.unitCost)}</AppText>}
            onPress={() => setOpened({part})}
          />
        )}
        table={{
          columns: columnsWith(money),
          onOpen: part => setOpened({part}),
          rowTestID: 'part-row',
        }}
        onClearFilters={words ? () => setSearch('') : undefined}
        empty={
          <EmptyView
            icon={Package}
            title="No parts yet"
            message="Technicians pick from this list on a job, and the cost is filled in for them."
          >
            <Button look="tinted" label="Add a part" onPress={add} />
            <Button
              look="link"
              label="Import them from a spreadsheet"
              onPress={() => navigation.navigate('Import', {kind: 'parts'})}
            />
          </EmptyView>
        }
      />
      {opened && <CatalogueSheet part={opened.part} onClose={() => setOpened(undefined)} />}
    </PlantPage>
  );
}
