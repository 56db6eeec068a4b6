import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportKind,
  type ImportRecord,
  missingColumns,
} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {EmptyView} from '@/components/ui/EmptyView';
import {showToast} from '@/components/ui/toasts';
import {FileSpreadsheet} from '@/components/ui/icons';
import {type ImportUpload, useApplyImport, useImportPreview} from '@/data/importHooks';
import {useServerAddress} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {spreadsheetFiles} from '@/device/spreadsheets';
import {counted} from '@/format/words';
import {ColumnChoices, OpenQuestions} from './components/ColumnChoices';
import {FilePanel} from './components/FilePanel';
import {FirstRows} from './components/FirstRows';
import {ImportProgress} from './components/ImportProgress';
import {ProblemList} from './components/ProblemList';
import {RowCounts} from './components/RowCounts';

/** What keeps a preview from being applied, if anything does. */
function obstacleTo({kind, columns, readings, progress, counts}: ImportRecord): string | undefined {
  const [missing = ''] = missingColumns(kind, columns);
  const open = readings.find(reading => reading.undecided);
  if (missing) {
    return `Choose the column for ${IMPORT_FIELDS[kind][missing]?.label}`;
  }
  if (open) {
    return `Say how “${open.column}” is written`;
  }
  if (progress.total === 0) {
    return counts.problem > 0 ? 'Mend the problems first' : 'This file has nothing new or changed';
  }
  return undefined;
}

function InTheWebApp(): ReactElement {
  return (
    <PlantPage title="Import">
      <EmptyView
        icon={FileSpreadsheet}
        title="Import in the web app"
        message={`On the computer that has your spreadsheets, open ${useServerAddress()}/app/import`}
      />
    </PlantPage>
  );
}

export function ImportScreen({route, navigation}: PushedProps<'Import'>): ReactElement {
  const {id} = route.params ?? {};
  const kind = IMPORT_KINDS.find(each => each === route.params?.kind) ?? 'assets';
  const [upload, setUpload] = useState<ImportUpload>();
  const {preview, error, reading} = useImportPreview(upload);
  const applyImport = useApplyImport();
  const {busy, run} = useAsyncAction();

  const takesFiles = useIsFocused() && !id;
  useEffect(
    () => (takesFiles ? spreadsheetFiles?.watch(file => setUpload({kind, file})) : undefined),
    [takesFiles, kind],
  );

  function startOn(next: ImportKind): void {
    navigation.setParams({kind: next, id: undefined});
    setUpload(upload && {kind: next, file: upload.file, encoding: upload.encoding});
  }

  async function apply(ready: ImportRecord): Promise<void> {
    const obstacle = obstacleTo(ready);
    if (obstacle) {
      showToast({tone: 'info', title: obstacle});
      return;
    }
    await applyImport({id: ready.id, skipProblems: ready.counts.problem > 0});
    navigation.setParams({id: ready.id});
    setUpload(undefined);
  }

  if (!spreadsheetFiles) {
    return <InTheWebApp />;
  }
  if (id) {
    return (
      <PlantPage key={id} needsConnection title="Import">
        <ImportProgress id={id} onNext={startOn} />
      </PlantPage>
    );
  }
  const shown = error ? undefined : preview;
  const skipped = shown && !obstacleTo(shown) ? shown.counts.problem : 0;
  return (
    <PlantPage
      needsConnection
      title="Import"
      subtitle="Nothing is saved or mailed until you apply it"
      footer={
        shown && (
          <Button
            large
            label={skipped ? `Apply, and skip ${counted(skipped, 'row')}` : 'Apply'}
            busy={busy || reading}
            onPress={() => run('The import did not start', () => apply(shown))}
          />
        )
      }
    >
      <FilePanel {...{kind, upload, preview, reading}} onKind={startOn} onChange={setUpload} />
      {upload && error && (
        <Banner tone="red" title="This file was not read" message={error}>
          <Button look="white" label="Try again" onPress={() => setUpload({...upload})} />
        </Banner>
      )}
      {upload && shown && (
        <>
          <OpenQuestions preview={shown} upload={upload} onChange={setUpload} />
          <RowCounts counts={shown.counts} />
          {missingColumns(kind, shown.columns).length === 0 && <ProblemList record={shown} />}
          <FirstRows preview={shown} />
          <ColumnChoices preview={shown} upload={upload} onChange={setUpload} />
        </>
      )}
    </PlantPage>
  );
}
