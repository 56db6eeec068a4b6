import {IMPORT_KINDS, type ImportKind, type ImportRecord} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {useGoToSection} from '@/components/plant/routing';
import {AppText, Hint} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {EmptyView, LoadState} from '@/components/ui/EmptyView';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {CircleCheck, Printer} from '@/components/ui/icons';
import {useApplyImport, useImportProgress} from '@/data/importHooks';
import {counted} from '@/format/words';
import {KIND_WORDS} from '@/screens/imports/importWords';
import {colors, radii, space} from '@/theme/tokens';
import {ProblemList} from './ProblemList';
import {RowCounts} from './RowCounts';

const AFTERWARDS: Record<ImportKind, {list: keyof SectionParams; advice: string}> = {
  assets: {list: 'Assets', advice: 'Put a label on each new machine, so that it can be scanned.'},
  parts: {list: 'Parts', advice: 'Technicians can now pick these parts on a job.'},
  users: {
    list: 'Users',
    advice:
      'People with an address join by signing in with it. Show the others their QR, from the list of users.',
  },
  plans: {
    list: 'Plans',
    advice: 'Each plan raises its order when it falls due. Check that each has a technician.',
  },
  orders: {
    list: 'Orders',
    advice: 'The orders now show in each machine’s history, and in Analytics.',
  },
};

interface NextProps {
  /** Starts another import. */
  onNext(kind: ImportKind): void;
}

function NextSteps({
  record: {kind, counts, createdAt},
  onNext,
}: NextProps & {record: ImportRecord}): ReactElement {
  const navigation = useNavigation();
  const goTo = useGoToSection();
  const {list, advice} = AFTERWARDS[kind];
  const next = IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
  return (
    <GlassPanel gap="none">
      <EmptyView icon={CircleCheck} tone="green" title="The import is done" message={advice} />
      <Row wrap style={styles.steps}>
        {kind === 'assets' && counts.create > 0 && (
          <Button
            icon={Printer}
            label="Print the new labels"
            onPress={() => navigation.navigate('TagLabel', {addedSince: createdAt})}
          />
        )}
        <Button look="tinted" label={`See the ${kind}`} onPress={() => goTo(list)} />
        <Button
          look="tinted"
          label={next ? `Import ${KIND_WORDS[next].name.toLowerCase()}` : 'Import another file'}
          onPress={() => onNext(next ?? kind)}
        />
      </Row>
    </GlassPanel>
  );
}

/** An import from Apply on: how far it has got, and then what to do next. */
export function ImportProgress({id, onNext}: NextProps & {id: string}): ReactElement {
  const {record, ...fetching} = useImportProgress(id);
  const applyImport = useApplyImport();
  if (!record) {
    return <LoadState {...fetching} cards={3} />;
  }
  const {done, total} = record.progress;
  const share = `${done.toLocaleString()} of ${counted(total, 'row')}`;
  return (
    <>
      {record.state === 'running' && (
        <GlassPanel>
          <AppText kind="lead">{`Importing: ${share}`}</AppText>
          <View
            role="progressbar"
            aria-label="Rows imported"
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            style={styles.track}
          >
            <View style={[styles.bar, {width: `${(100 * done) / (total || 1)}%`}]} />
          </View>
          <Hint>It goes on if you leave this page.</Hint>
        </GlassPanel>
      )}
      {record.state === 'failed' && (
        <Banner tone="red" title={`The import stopped after ${share}`} message={record.failure}>
          <AsyncButton
            label="Go on from there"

            failedTitle="The import did not start"
            onPress={() => applyImport({id, skipProblems: true})}
          />
        </Banner>
      )}
      {record.state === 'done' && <NextSteps record={record} onNext={onNext} />}
      <RowCounts counts={record.counts} />
      <ProblemList record={record} />
    </>
  );
}

const styles = StyleSheet.create({
  steps: {justifyContent: 'center', paddingBottom: space.lg},
  track: {borderRadius: radii.round, backgroundColor: colors.placeholder, overflow: 'hidden'},
  bar: {height: space.md, backgroundColor: colors.primary},
});
