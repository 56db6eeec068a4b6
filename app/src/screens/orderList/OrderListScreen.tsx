import type {Role} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PlantPage} from '@/components/plant/PlantPage';
import type {SectionProps} from '@/components/plant/routing';
import type {DecisionResult} from '@/components/plant/triage/decisions';
import {useDecisions} from '@/components/plant/triage/useDecisions';
import {Caption} from '@/components/ui/AppText';
import {Column, useWide} from '@/components/ui/Flex';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {useOrderSearch} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {counted} from '@/format/words';
import {space} from '@/theme/tokens';
import {DecisionReport} from './components/DecisionReport';
import {OrderFilters} from './components/OrderFilters';
import {OrderRows} from './components/OrderRows';
import {SearchAndSort, SORT_NAMES} from './components/SearchAndSort';
import {SelectionBar} from './components/SelectionBar';
import {filterOf, isNarrowed, NO_FILTERS} from './listParams';
import {useSelection} from './useSelection';

const OrderPage = lazyComponent(
  async () => (await import('@/screens/orders/OrderScreen')).OrderPage,
  Nothing,
);
const ImportExport = lazyComponent(
  async () => (await import('@/components/plant/ImportExport')).ImportExport,
  Nothing,
);

const TITLES: Record<Role, string> = {
  requester: 'Requests',
  technician: 'Jobs',
  manager: 'Work orders',
};

/** From this width on an order opens beside the list. */
const PANE_FROM = 1180;

export function OrderListScreen({
  navigation: section,
  route: {params = {}},
}: SectionProps<'Orders'>): ReactElement {
  const navigation = useNavigation();
  const {role} = useMe();
  const wide = useWide();
  const hasPane = useWindowDimensions().width >= PANE_FROM;
  const filter = filterOf(params);
  const listKey = JSON.stringify(filter);
  const list = useOrderSearch(filter);
  const selection = useSelection(listKey);
  const [decided, setDecided] = useState<{listKey: string; result: DecisionResult}>();
  const decisions = useDecisions(result => {
    const ids = [...result.queued, ...result.refused.map(({order}) => order)].map(({id}) => id);
    selection.set(selection.orders.filter(({id}) => !ids.includes(id)));
    setDecided({listKey, result});
  });
  useEffect(() => section.addListener('blur', () => setDecided(undefined)), [section]);

  const {length} = list.orders;
  const sort = filter.sort ?? 'newest';
  const count = list.loadMore ? `${length}+ orders` : counted(length, 'order');
  const counts = `${count}${list.local ? ' on this device' : ''} · ${SORT_NAMES[sort]}`;
  const openId = hasPane ? params.open : undefined;
  const selecting = selection.orders.length > 0;
  return (
    <PlantPage
      title={TITLES[role]}
      scroll={false}
      actions={role === 'manager' && <ImportExport kind="orders" filters={filter} />}
      add={
        wide || selecting
          ? undefined
          : {label: 'New request', onPress: () => navigation.navigate('NewRequest')}
      }
      footer={
        selecting && (
          <SelectionBar
            selection={selection}
            listed={list.orders}
            onChoose={decision => decisions.begin(selection.orders, decision)}
          />
        )
      }
    >
      <Column gap="xs">
        <SearchAndSort q={params.q ?? ''} sort={sort} onChange={section.setParams} />
        <OrderFilters filter={filter} onChange={section.setParams} />
        {decided?.listKey === listKey ? (
          <DecisionReport
            counts={counts}
            result={decided.result}
            onDismiss={() => setDecided(undefined)}
          />
        ) : (
          length > 0 && <Caption>{counts}</Caption>
        )}
      </Column>
      <View style={styles.panes}>
        <View style={styles.list}>
          <OrderRows
            key={listKey}
            list={list}
            selection={selection}
            openId={openId}
            menuOf={decisions.menuOf}
            onOpen={({id}) =>
              hasPane ? section.setParams({open: id}) : navigation.navigate('Order', {id})
            }
            onClearFilters={isNarrowed(filter) ? () => section.setParams(NO_FILTERS) : undefined}
          />
        </View>
        {openId ? (
          <View style={styles.pane}>
            <OrderPage id={openId} onClose={() => section.setParams({open: undefined})} />
          </View>
        ) : null}
      </View>
      {decisions.sheet}
    </PlantPage>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: space.lg},
  list: {flex: 2, minWidth: 0},
  pane: {flex: 3, minWidth: 0, paddingTop: space.xs, paddingBottom: space.lg},
});
