import {type ExportKind, FILE_FORMATS, type FileFormat, type ImportKind} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {PickerField} from '@/components/ui/PickerField';
import {Sheet} from '@/components/ui/Sheet';
import {Download, FileSpreadsheet, Upload} from '@/components/ui/icons';
import {PageAction} from '@/components/ui/PageAction';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useDownload} from '@/data/useDownload';
import {spreadsheetFiles} from '@/device/spreadsheets';
import {choicesOf} from '@/format/words';

interface ImportExportProps {
  kind: ImportKind | 'downtime';
  /** The query of the list's own route, as the list is filtered now. */
  filters?: object;
}

const FORMAT_NAMES: Record<FileFormat, string> = {xlsx: 'Excel workbook (.xlsx)', csv: 'CSV'};

const OF_ORDERS: {value: ExportKind; label: string}[] = [
  {value: 'orders', label: 'The orders'},
  {value: 'logs', label: 'Their work logs'},
  {value: 'usages', label: 'The parts used on them'},
];

/** Lists are joined by commas, and what is empty is left out. */
const queryOf = (filters: object = {}): object =>
  Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [name, String(value ?? '') || undefined]),
  );

function ExportSheet({
  kind,
  filters,
  onImport,
  onClose,
}: ImportExportProps & {onImport?(): void; onClose(): void}): ReactElement {
  const [what, setWhat] = useState<ExportKind>(kind);
  const [format, setFormat] = useState<FileFormat>('xlsx');
  const download = useDownload();
  const {busy, run} = useAsyncAction();
  const onPress = (): Promise<void> =>
    run('Couldn’t export this list', async () => {
      const file = await download(`/exports/${what}`, {...queryOf(filters), format});
      spreadsheetFiles?.save(file);
      onClose();
    });
  return (
    <Sheet
      title={onImport ? 'Import or export' : 'Export'}
      onClose={onClose}
      confirm={{label: 'Download', busy, onPress}}
    >
      {onImport && (
        <Button
          look="tinted"
          icon={Upload}
          label="Import a spreadsheet"
          onPress={() => {
            onClose();
            onImport();
          }}
        />
      )}
      {kind === 'orders' && (
        <PickerField<ExportKind>
          label="What to export"
          choices={OF_ORDERS}
          value={what}
          onChange={setWhat}
        />
      )}
      <PickerField<FileFormat>
        label="Export as"
        hint="The list as it is filtered now, with times in the plant’s time zone."
        choices={choicesOf(FILE_FORMATS, each => FORMAT_NAMES[each])}
        value={format}
        onChange={setFormat}
      />
    </Sheet>
  );
}

/** A manager's Import and Export, for the `actions` of a list's page. The phone app has neither. */
export function ImportExport({kind, filters}: ImportExportProps): ReactElement | null {
  const navigation = useNavigation();
  const wide = useWide();
  const [open, setOpen] = useState(false);
  if (!spreadsheetFiles) {
    return null;
  }
  const onImport = kind === 'downtime' ? undefined : () => navigation.navigate('Import', {kind});
  const label = onImport ? (wide ? 'Export' : 'Import or export') : 'Export stops';
  return (
    <>
      {wide && onImport && <PageAction icon={Upload} label="Import" onPress={onImport} />}
      <PageAction
        icon={wide ? Download : FileSpreadsheet}
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ExportSheet
          kind={kind}
          filters={filters}
          onImport={wide ? undefined : onImport}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
