import type {ImportRecord} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {AppText, Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Section} from '@/components/ui/Section';
import {Download} from '@/components/ui/icons';
import {useDownload} from '@/data/useDownload';
import {spreadsheetFiles} from '@/device/spreadsheets';
import {colors} from '@/theme/tokens';

const AT_FIRST = 3;

export function ProblemList({
  record: {id, sheet, counts, problems},
}: {
  record: ImportRecord;
}): ReactElement | null {
  const download = useDownload();
  const [unfolded, setUnfolded] = useState(false);
  if (problems.length === 0) {
    return null;
  }
  const shown = unfolded ? problems : problems.slice(0, AT_FIRST);
  const more = counts.problem - shown.length;
  const format = sheet === null ? 'csv' : 'xlsx';
  const save = async (): Promise<void> =>
    spreadsheetFiles?.save(await download(`/imports/${id}/problems`, {format}));
  return (
    <Section
      title="Problems"
      action={
        <AsyncButton
          look="link"
          icon={Download}
          label="Download these rows"
          failedTitle="Couldn’t download the problems"
          onPress={save}
        />
      }
    >
      <GlassPanel>
        {shown.map(({row, column, message}) => (
          <Column key={row} gap="none" testID="problem">
            <AppText kind="strong" color={colors.error}>{`Row ${row} · ${column}`}</AppText>
            <AppText kind="small">{message}</AppText>
          </Column>
        ))}
        {shown.length < problems.length && (
          <Button look="grey" label="Show more" onPress={() => setUnfolded(true)} />
        )}
        <Hint>
          {more > 0 ? `And ${more.toLocaleString()} more. ` : ''}
          Download these rows, mend them and import that file, now or later.
        </Hint>
      </GlassPanel>
    </Section>
  );
}
