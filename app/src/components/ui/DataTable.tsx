import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, space} from '@/theme/tokens';
import {Row} from './Flex';
import {glass} from './Glass';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

export interface TableColumn<T> {
  title: string;
  /** Its share of the width. */
  flex: number;
  cell(item: T): ReactNode;
}

export interface TableLayout<T> {
  columns: readonly TableColumn<T>[];
  /** Square controls at a row's two ends, outside the part that opens it. */
  leading?(item: T): ReactNode;
  trailing?(item: T): ReactNode;
}

export function TableHead<T>({columns, leading, trailing}: TableLayout<T>): ReactElement {
  return (
    <Row gap="none" aria-hidden style={styles.head}>
      <View style={leading ? styles.control : styles.margin} />
      <Row gap="md" fill>
        {columns.map(({title, flex}) => (
          <AppText key={title} kind="meta" quiet numberOfLines={1} style={{flex}}>
            {title}
          </AppText>
        ))}
      </Row>
      <View style={trailing ? styles.control : styles.margin} />
    </Row>
  );
}

interface TableRowProps<T> extends TableLayout<T> {
  item: T;
  selected?: boolean;
  onPress(): void;
  testID?: string;
}

export function TableRow<T>({
  item,
  columns,
  leading,
  trailing,
  selected,
  onPress,
  testID,
}: TableRowProps<T>): ReactElement {
  return (
    <View style={[glass.surface, styles.row, selected && rowLook.selected]}>
      {leading && <View style={styles.control}>{leading(item)}</View>}
      <Touchable
        testID={testID}
        onPress={onPress}
        style={[styles.cells, !leading && styles.startPadded, !trailing && styles.endPadded]}
      >
        {columns.map(({title, flex, cell}) => {
          const content = cell(item);
          return (
            <View key={title} style={[styles.cell, {flex}]}>
              {typeof content === 'string' ? (
                <AppText kind="small" numberOfLines={2}>
                  {content}
                </AppText>
              ) : (
                content
              )}
            </View>
          );
        })}
      </Touchable>
      {trailing && <View style={styles.control}>{trailing(item)}</View>}
    </View>
  );
}

export const rowLook = StyleSheet.create({
  selected: {borderColor: colors.tintBorder, backgroundColor: colors.paleBlue},
});

const styles = StyleSheet.create({
  head: {paddingHorizontal: 1, paddingVertical: space.xs},
  margin: {width: space.lg},
  control: {width: sizes.touch, justifyContent: 'center'},
  row: {flexDirection: 'row', borderRadius: radii.zone, backgroundColor: colors.glassStrong},
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 58,
    paddingVertical: space.sm,
    borderRadius: radii.zone,
  },
  startPadded: {paddingLeft: space.lg},
  endPadded: {paddingRight: space.lg},
  cell: {minWidth: 0},
});
