import {type Part, partSearchText, searcher, searchKey} from '@mmt/domain';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';
import {RecordTile} from '../../components/plant/RecordTile';
import {Blank} from '../../components/ui/Blank';
import {Button} from '../../components/ui/Buttons';
import type {TableColumn} from '../../components/ui/DataTable';
import {Row} from '../../components/ui/Flex';
import {GlyphTile} from '../../components/ui/Glyph';
import {Package} from '../../components/ui/glyphs';
import {PagedList} from '../../components/ui/PagedList';
import {SearchBox} from '../../components/ui/TextBox';
import {Txt} from '../../components/ui/Txt';
import {useCatalogue} from '../../data/directoryHooks';
import {useMoney} from '../../data/workspaceHooks';
import {counted} from '../../format/words';
import {CatalogueSheet} from './components/CatalogueSheet';

const columnsWith = (money: (amount: number) => string): TableColumn<Part>[] => [
  {title: 'Name', flex: 5, cell: ({name}) => <Txt numberOfLines={2}>{name}</Txt>},
  {title: 'Part number', flex: 3, cell: part => part.partNumber},
  {title: 'Unit', flex: 2, cell: part => part.unit},
  {title: 'Unit cost', flex: 2, cell: part => <Txt kind="strong">{money(part.unitCost)}</Txt>},
];

export function PartListScreen(): ReactElement {
  const money = useMoney();
  const {parts, ...progress} = useCatalogue();
  const [search, setSearch] = useState('');
  const words = useDeferredValue(search.trim());
  const [opened, setOpened] = useState<{part?: Part}>();
  const shown = useMemo(() => {
    const matches = searcher(words);
    return parts.filter(part => matches(searchKey(partSearchText(part))));
  }, [parts, words]);
  const add = (): void => setOpened({});

  return (
    <PlantPage
      needsConnection
      title="Parts"
      scroll={false}
      addInHeader
      add={{label: 'Add part', onPress: add}}
    >
      <Row>
        <SearchBox label="Search name or part number" value={search} onChange={setSearch} />
      </Row>
      {shown.length > 0 && (
        <Txt kind="meta" quiet>
          {counted(shown.length, 'part')}
        </Txt>
      )}
      <PagedList
        key={words}
        {...progress}
        items={shown}
        card={part => (
          <RecordTile
            testID="part-row"
            name={part.name}
            detail={[part.partNumber, `per ${part.unit}`].filter(Boolean).join(' · ')}
            leading={<GlyphTile shape={Package} />}
            trailing={<Txt kind="strong">{money(part.unitCost)}</Txt>}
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
          <Blank
            glyph={Package}
            title="No parts yet"
            message="Technicians pick from this list on a job, and the cost is filled in for them."
          >
            <Button look="tinted" label="Add a part" onPress={add} />
          </Blank>
        }
      />
      {opened && <CatalogueSheet part={opened.part} onClose={() => setOpened(undefined)} />}
    </PlantPage>
  );
}
