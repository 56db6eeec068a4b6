import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '@/theme/tokens';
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

export function TableHead<T>({columns}: {columns: readonly TableColumn<T>[]}): ReactElement {
  return (
    <Row gap="md" aria-hidden style={styles.head}>
      {columns.map(({title, flex}) => (
        <AppText key={title} kind="meta" quiet style={{flex}}>
          {title}
        </AppText>
      ))}
    </Row>
  );
}

interface TableRowProps<T> {
  item: T;
  columns: readonly TableColumn<T>[];
  onPress(): void;
  testID?: string;
}

export function TableRow<T>({item, columns, ...tap}: TableRowProps<T>): ReactElement {
  return (
    <Touchable {...tap} style={[glass.surface, styles.row]}>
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
  );
}

const styles = StyleSheet.create({
  head: {paddingHorizontal: space.lg + 1, paddingVertical: space.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.zone,
    backgroundColor: colors.glassStrong,
  },
  cell: {minWidth: 0},
});
