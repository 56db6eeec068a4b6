import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportRecord,
  mainLabels,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconTile} from '@/components/ui/AppIcon';
import {AppText, Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {EmptyView} from '@/components/ui/EmptyView';
import {Column, Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {InputField} from '@/components/ui/InputField';
import {PickerField} from '@/components/ui/PickerField';
import {FileSpreadsheet} from '@/components/ui/icons';
import type {ImportUpload} from '@/data/importHooks';
import {spreadsheetFiles} from '@/device/spreadsheets';
import {choicesOf, counted, listed} from '@/format/words';
import {ENCODING_NAMES, KIND_WORDS} from '@/screens/imports/importWords';
import {colors, radii, textWidth} from '@/theme/tokens';
import {FieldGrid} from './FieldGrid';

interface FilePanelProps {
  kind: ImportKind;
  upload?: ImportUpload;
  preview?: ImportRecord;
  reading: boolean;
  onKind(kind: ImportKind): void;
  onChange(upload: ImportUpload): void;
}

/** Which file is imported as what, and which of its sheets or encodings. */
export function FilePanel({
  kind,
  upload,
  preview,
  reading,
  onKind,
  onChange,
}: FilePanelProps): ReactElement {
  async function choose(): Promise<void> {
    const file = await spreadsheetFiles?.choose();
    if (file) {
      onChange({kind, file});
    }
  }
  const encoding = upload?.encoding ?? preview?.encoding;

  return (
    <GlassPanel>
      {upload && (
        <Row wrap gap="md">
          <IconTile shape={FileSpreadsheet} />
          <AppText kind="lead" fill numberOfLines={2} style={styles.name}>
            {reading ? `Reading ${upload.file.name}…` : upload.file.name}
          </AppText>
          {reading && <ActivityIndicator aria-label="Reading the file" color={colors.primary} />}
          <Button look="tinted" label="Choose another file" onPress={choose} />
        </Row>
      )}
      <FieldGrid>
        <PickerField
          label="What to import"
          choices={choicesOf(IMPORT_KINDS, each => KIND_WORDS[each].name)}
          value={kind}
          onChange={onKind}
        />
        {upload && preview && preview.sheets.length > 1 && (
          <PickerField
            label="Sheet"
            choices={choicesOf(preview.sheets, String)}
            value={upload.sheet ?? preview.sheet ?? ''}
            onChange={sheet => onChange({kind, file: upload.file, sheet})}
          />
        )}
        {upload && encoding && (
          <PickerField
            label="Encoding, if accents look wrong"
            choices={choicesOf(
              [...new Set([...Object.keys(ENCODING_NAMES), encoding])],
              each => ENCODING_NAMES[each] ?? each,
            )}
            value={encoding}
            onChange={chosen => onChange({...upload, columns: undefined, encoding: chosen})}
          />
        )}
      </FieldGrid>
      <Hint>{KIND_WORDS[kind].hint}</Hint>
      {!upload && (
        <>
          <Column style={styles.zone}>
            <EmptyView
              icon={FileSpreadsheet}
              title="Drop your spreadsheet here"
              message={`An .xlsx, CSV or TSV file as it is, of up to ${counted(IMPORT_LIMITS.rows, 'row')}. We look for ${listed(mainLabels(kind))}.`}
            >
              <Button label="Choose a file" onPress={choose} />
            </EmptyView>
          </Column>
          {/* The page takes whatever is pasted into it. A touch screen offers Paste only in a field. */}
          <InputField label="Or paste cells" placeholder="Copy them with their headings" value="" />
        </>
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  name: {minWidth: textWidth(160)},
  zone: {
    borderRadius: radii.zone,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.tintBorder,
    backgroundColor: colors.paleBlue,
  },
});
