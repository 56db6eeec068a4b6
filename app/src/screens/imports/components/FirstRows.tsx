import {IMPORT_FIELDS, type ImportRecord} from '@mmt/domain';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Caption} from '@/components/ui/AppText';
import {Hairline, Row, useWide} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Pill} from '@/components/ui/Pill';
import {Facts, Section} from '@/components/ui/Section';
import {capitalized} from '@/format/words';
import {cellText, OUTCOME_LOOKS} from '@/screens/imports/importWords';
import {textWidth} from '@/theme/tokens';

/** Their values are the API's words, in lower case. */
const NAMED_CHOICES = ['role', 'priority'];

export function FirstRows({
  preview: {kind, firstRows},
}: {
  preview: ImportRecord;
}): ReactElement | null {
  const wide = useWide();
  if (firstRows.length === 0) {
    return null;
  }
  const fields = Object.entries(IMPORT_FIELDS[kind]).filter(([field]) =>
    firstRows.some(({values}) => field in values),
  );
  return (
    <Section title="The first rows, as they will be stored">
      <GlassPanel>
        {wide && (
          <Row gap="md">
            <Caption style={styles.lead}>Row</Caption>
            {fields.map(([field, {label}]) => (
              <AppText key={field} kind="meta" quiet fill>
                {label}
              </AppText>
            ))}
          </Row>
        )}
        {firstRows.map(({row, outcome, values}, place) => {
          const facts = fields.map(([field, {label, type}]) => {
            const value = values[field] === undefined ? '' : cellText(values[field], type);
            return {label, value: NAMED_CHOICES.includes(field) ? capitalized(value) : value};
          });
          return (
            <Fragment key={row}>
              {(wide || place > 0) && <Hairline />}
              <Row gap="md" testID="preview-row">
                <Row style={wide && styles.lead}>
                  <AppText kind="strong">{wide ? row : `Row ${row}`}</AppText>
                  <Pill {...OUTCOME_LOOKS[outcome]} />
                </Row>
                {wide &&
                  facts.map(({label, value}) => (
                    <AppText key={label} kind="small" fill numberOfLines={3}>
                      {value}
                    </AppText>
                  ))}
              </Row>
              {!wide && <Facts facts={facts} />}
            </Fragment>
          );
        })}
      </GlassPanel>
    </Section>
  );
}

const styles = StyleSheet.create({lead: {width: textWidth(120)}});
