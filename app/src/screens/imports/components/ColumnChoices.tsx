import {
  type ColumnReading,
  type Convention,
  CONVENTIONS,
  IMPORT_FIELDS,
  type ImportRecord,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Hint} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {PickerField} from '@/components/ui/PickerField';
import {Section} from '@/components/ui/Section';
import type {ImportUpload} from '@/data/importHooks';
import {choicesOf} from '@/format/words';
import {cellText, CONVENTION_NAMES} from '@/screens/imports/importWords';
import {FieldGrid} from './FieldGrid';

interface ChoiceProps {
  preview: ImportRecord;
  upload: ImportUpload;
  onChange(upload: ImportUpload): void;
}

const withConvention = (
  upload: ImportUpload,
  {field}: ColumnReading,
  convention: Convention,
): ImportUpload => ({
  ...upload,
  conventions: {...upload.conventions, [field]: convention},
});

/** Asks about each column whose dates or numbers could be read in two ways. */
export function OpenQuestions({preview, upload, onChange}: ChoiceProps): ReactElement[] {
  return preview.readings
    .filter(reading => reading.undecided)
    .map(reading => (
      <Banner
        key={reading.field}
        tone="amber"
        title={`How is “${reading.column}” written?`}
        message={`${reading.example} can be read in two ways, and the rest of the column does not say which.`}
      >
        <Row wrap>
          {CONVENTIONS[reading.type].map(convention => (
            <Button
              key={convention}
              look="white"
              label={CONVENTION_NAMES[convention]}
              onPress={() => onChange(withConvention(upload, reading, convention))}
            />
          ))}
        </Row>
      </Banner>
    ));
}

/** Which column feeds each field, and how its dates or numbers were read. */
export function ColumnChoices({preview, upload, onChange}: ChoiceProps): ReactElement {
  const fields = Object.entries(IMPORT_FIELDS[preview.kind]);
  const columns =
    upload.columns ??
    Object.fromEntries(fields.map(([field]) => [field, preview.columns[field] ?? null]));
  const headings = [{value: '', label: 'Not imported'}, ...choicesOf(preview.headings, String)];
  // A problem in a field with no column is filed under the field's label.
  const isMissed = (field: string, label: string): boolean =>
    !preview.columns[field] && preview.problems.some(({column}) => column === label);
  const unread = preview.headings.filter(each => !Object.values(preview.columns).includes(each));
  const decided = preview.readings.filter(reading => reading.convention);
  return (
    <>
      <Section title="Columns">
        <GlassPanel>
          <FieldGrid>
            {fields.map(([field, {label}]) => (
              <PickerField
                key={field}
                label={label}
                error={isMissed(field, label) ? 'Choose its column.' : undefined}
                choices={headings}
                value={columns[field] ?? ''}
                onChange={heading =>
                  onChange({...upload, columns: {...columns, [field]: heading || null}})
                }
              />
            ))}
          </FieldGrid>
          {unread.length > 0 && <Hint>{`Left out: ${unread.join(' · ')}`}</Hint>}
        </GlassPanel>
      </Section>
      {decided.length > 0 && (
        <Section title="Dates and numbers">
          <GlassPanel>
            <FieldGrid>
              {decided.map(reading => (
                <PickerField<Convention>
                  key={reading.field}
                  label={`How “${reading.column}” is written`}
                  hint={
                    reading.readAs
                      ? `${reading.example} is read as ${cellText(reading.readAs, reading.type)}.`
                      : undefined
                  }
                  choices={choicesOf(CONVENTIONS[reading.type], each => CONVENTION_NAMES[each])}
                  value={upload.conventions?.[reading.field] ?? (reading.convention as Convention)}
                  onChange={convention => onChange(withConvention(upload, reading, convention))}
                />
              ))}
            </FieldGrid>
          </GlassPanel>
        </Section>
      )}
    </>
  );
}
