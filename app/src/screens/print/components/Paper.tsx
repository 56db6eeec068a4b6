import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text, type TextProps, View} from 'react-native';
import {useOrganization} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {usePlantTime} from '@/screens/analytics/usePlantTime';
import {colors, fonts} from '@/theme/tokens';

/** Print keeps its own sizes, whatever the screen's text size. */
export function PaperText({
  look,
  style,
  ...text
}: TextProps & {look?: 'strong' | 'quiet'}): ReactElement {
  return (
    <Text allowFontScaling={false} {...text} style={[styles.text, look && styles[look], style]} />
  );
}

export function Letterhead({title, subtitle}: {title: string; subtitle: string}): ReactElement {
  const {name, timeZone} = useOrganization();
  const printed = usePlantTime()(useNow());
  return (
    <View style={styles.letterhead}>
      <View style={styles.titles}>
        <PaperText role="heading" aria-level={2} style={styles.title}>
          {title}
        </PaperText>
        <PaperText style={styles.subtitle}>{subtitle}</PaperText>
      </View>
      <View style={styles.sender}>
        <PaperText look="strong" numberOfLines={2} style={styles.right}>
          {name}
        </PaperText>
        <PaperText look="quiet" style={styles.right}>
          {`Printed ${printed}\nTimes are in ${timeZone}`}
        </PaperText>
      </View>
    </View>
  );
}

export function PaperHeading({children}: {children: string}): ReactElement {
  return (
    <PaperText role="heading" aria-level={3} style={styles.heading}>
      {children}
    </PaperText>
  );
}

/** Labels over values, four abreast. A fact with no value is left out. */
export function PaperFacts({
  facts,
}: {
  facts: Record<string, string | null | undefined>;
}): ReactElement {
  return (
    <View style={styles.facts}>
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} style={styles.fact}>
            <PaperText look="quiet">{label}</PaperText>
            <PaperText>{value}</PaperText>
          </View>
        ) : null,
      )}
    </View>
  );
}

export interface PaperColumn {
  title?: ReactNode;
  /** Its share of the width. */
  flex: number;
  right?: boolean;
  look?: 'strong' | 'quiet';
}

interface PaperTableProps {
  columns: PaperColumn[];
  rows: ReactNode[][];
  /** Cuts long names short, on a page that must not grow. */
  oneLine?: boolean;
}

/** Its rows stand side by side with the rest of the document, so a page can break between them. */
export function PaperTable({columns, rows, oneLine}: PaperTableProps): ReactElement {
  const titles = columns.map(column => column.title);
  const all = titles.some(Boolean) ? [titles, ...rows] : rows;
  return (
    <>
      {all.map((cells, row) => (
        <View key={row} style={[styles.row, cells === titles && styles.head]}>
          {columns.map(({flex, right, look}, place) => (
            <View key={place} style={[styles.cell, {flex}]}>
              {typeof cells[place] === 'string' ? (
                <PaperText
                  look={cells === titles ? 'strong' : look}
                  numberOfLines={oneLine ? 1 : undefined}
                  style={right && styles.right}
                >
                  {cells[place]}
                </PaperText>
              ) : (
                cells[place]
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 15, color: colors.ink},
  strong: {fontFamily: fonts.black},
  quiet: {color: colors.secondary},
  right: {textAlign: 'right'},
  letterhead: {
    flexDirection: 'row',
    gap: 16,
    paddingBottom: 8,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
  },
  titles: {flex: 5},
  sender: {flex: 2},
  title: {fontFamily: fonts.black, fontSize: 22, lineHeight: 27},
  subtitle: {fontSize: 14, lineHeight: 18},
  heading: {fontFamily: fonts.black, fontSize: 14, lineHeight: 18, marginTop: 16, marginBottom: 4},
  facts: {flexDirection: 'row', flexWrap: 'wrap'},
  fact: {width: '25%', paddingTop: 8, paddingRight: 12},
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 1.5,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  head: {marginTop: 12, borderBottomColor: colors.ink},
  cell: {minWidth: 0},
});
