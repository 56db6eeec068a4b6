import type {FlashListProps} from '@shopify/flash-list';
import {type ComponentType, Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '@/theme/tokens';
import {EmptyView, LoadFailed} from './EmptyView';
import {Button, FLOATING_CLEARANCE} from './Buttons';
import {TableHead, type TableLayout, TableRow} from './DataTable';
import {useWide} from './Flex';
import {Search} from './icons';
import {lazyComponent} from './lazyComponent';
import {SkeletonCards} from './SkeletonCards';

/** As many cards as a phone shows at once. */
const FIRST_ROWS = 5;

function FirstRows({data, renderItem}: FlashListProps<unknown>): ReactElement {
  return (
    <View style={[styles.clipped, styles.content]}>
      {data?.slice(0, FIRST_ROWS).map((item, index) => (
        <Fragment key={index}>{renderItem?.({item, index, target: 'Cell'})}</Fragment>
      ))}
    </View>
  );
}

const Recycler = lazyComponent<FlashListProps<unknown>>(
  async () => (await import('./Recycler')).FlashList,
  FirstRows,
);

export interface ListProgress {
  loading?: boolean;
  /** Why the list, or its next page, could not be loaded. */
  error?: string;
  refresh?(): void;
  /** Given while there are more pages. */
  loadMore?(): void;
}

interface PagedListProps<T> extends ListProgress {
  items: readonly T[];
  /** An item on a narrow screen. */
  card(item: T): ReactElement;
  /** Given, a wide screen shows a table whose rows open with `onOpen`. */
  table?: TableLayout<T> & {
    onOpen(item: T): void;
    isSelected?(item: T): boolean;
    rowTestID?: string;
  };
  /** Shown when there is nothing at all. */
  empty: ReactElement;
  /** Given while a search or filter is on: it tells "no match" from "empty". */
  onClearFilters?(): void;
  /** Items that arrive above leave the reader where they are. */
  anchored?: boolean;
  noMatch?: {title: string; message: string};
}

function Vacancy<T>({
  loading,
  error,
  refresh,
  empty,
  onClearFilters,
  noMatch = {title: 'No match', message: 'Try other words or fewer filters.'},
}: PagedListProps<T>): ReactElement {
  if (loading) {
    return <SkeletonCards />;
  }
  if (error) {
    return <LoadFailed message={error} onRetry={() => refresh?.()} />;
  }
  return onClearFilters ? (
    <EmptyView icon={Search} {...noMatch}>
      <Button label="Clear search and filters" look="tinted" onPress={onClearFilters} />
    </EmptyView>
  ) : (
    empty
  );
}

/** A list that pages as it scrolls, and tells loading, error, no match and empty apart. */
export function PagedList<T extends {id: string}>(props: PagedListProps<T>): ReactElement {
  const {items, card, error, refresh, loadMore} = props;
  const table = useWide() ? props.table : undefined;
  const FlashList = Recycler as ComponentType<FlashListProps<T>>;
  if (items.length === 0) {
    return <Vacancy {...props} />;
  }
  const more =
    loadMore &&
    (error ? <LoadFailed message={error} onRetry={loadMore} /> : <SkeletonCards count={1} />);
  return (
    <>
      {table && <TableHead {...table} />}
      <View style={styles.bleed}>
        <FlashList
          data={items}
          contentContainerStyle={styles.content}
          keyExtractor={item => item.id}
          renderItem={({item}) =>
            table ? (
              <View style={styles.row}>
                <TableRow
                  {...table}
                  item={item}
                  selected={table.isSelected?.(item)}
                  testID={table.rowTestID}
                  onPress={() => table.onOpen(item)}
                />
              </View>
            ) : (
              <View style={styles.card}>{card(item)}</View>
            )
          }
          ListFooterComponent={<View style={styles.foot}>{more}</View>}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          onRefresh={refresh}
          refreshing={false}
          maintainVisibleContentPosition={
            props.anchored ? {autoscrollToTopThreshold: 10} : {disabled: true}
          }
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </>
  );
}

// The list keeps room around its cards, so that it clips neither a shadow nor a focus ring.
const styles = StyleSheet.create({
  bleed: {flex: 1, marginHorizontal: -space.lg},
  clipped: {flex: 1, overflow: 'hidden'},
  content: {paddingTop: space.xs},
  card: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  row: {paddingHorizontal: space.lg, paddingBottom: 6},
  foot: {paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE},
});
