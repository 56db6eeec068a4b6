import {ORDER_SORTS, type OrderSort, type Role} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {NoRequests} from '@/components/plant/NoRequests';
import {OrderCard} from '@/components/plant/OrderCard';
import {useOrderColumns} from '@/components/plant/orderColumns';
import {PlantPage} from '@/components/plant/PlantPage';
import type {SectionProps} from '@/components/plant/routing';
import {IconButton} from '@/components/ui/Buttons';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {Row, useWide} from '@/components/ui/Flex';
import {ArrowDownUp} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {AppText} from '@/components/ui/AppText';
import {useOrderSearch} from '@/data/orderHooks';
import {useNow} from '@/data/useNow';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {useMe} from '@/data/sessionHooks';
import {choicesOf, counted} from '@/format/words';
import {OrderFilters} from './components/OrderFilters';
import {filterOf, isNarrowed, NO_FILTERS} from './listParams';

const TITLES: Record<Role, string> = {
  requester: 'Requests',
  technician: 'Jobs',
  manager: 'Work orders',
};

const SORT_NAMES: Record<OrderSort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  urgency: 'Priority, then due date',
  due: 'Due date',
};

export function OrderListScreen({
  navigation: section,
  route,
}: SectionProps<'Orders'>): ReactElement {
  const navigation = useNavigation();
  const {role} = useMe();
  const now = useNow();
  const wide = useWide();
  const columns = useOrderColumns(now);
  const {q = ''} = route.params ?? {};
  const filter = filterOf(route.params ?? {});
  const {orders, local, ...progress} = useOrderSearch(filter);
  const [sorting, setSorting] = useState(false);
  const sort = filter.sort ?? 'newest';

  // The field is ahead of the URL while typing, and follows it on Back or a link.
  const [typed, setTyped] = useState(q);
  const settled = useDebouncedValue(typed);
  const search = useEffectEvent(
    (text: string) => text !== q && section.setParams({q: text || undefined}),
  );
  const follow = useEffectEvent((text: string) => text !== settled && setTyped(text));
  useEffect(() => void search(settled), [settled]);
  useEffect(() => void follow(q), [q]);

  const count = progress.loadMore ? `${orders.length}+ orders` : counted(orders.length, 'order');
  return (
    <PlantPage
      title={TITLES[role]}
      scroll={false}
      add={
        wide ? undefined : {label: 'New request', onPress: () => navigation.navigate('NewRequest')}
      }
    >
      <Row>
        <SearchField label="Search number, words or machine" value={typed} onChange={setTyped} />
        <IconButton label="Sort" icon={ArrowDownUp} onPress={() => setSorting(true)} />
      </Row>
      <OrderFilters filter={filter} onChange={section.setParams} />
      {orders.length > 0 && (
        <AppText kind="meta" quiet>
          {count}
          {local && ' on this device'} · {SORT_NAMES[sort]}
        </AppText>
      )}
      <PagedList
        key={JSON.stringify(filter)}
        {...progress}
        items={orders}
        card={order => <OrderCard order={order} now={now} />}
        table={{
          columns,
          onOpen: ({id}) => navigation.navigate('Order', {id}),
          rowTestID: 'order-card',
        }}
        empty={<NoRequests />}
        onClearFilters={isNarrowed(filter) ? () => section.setParams(NO_FILTERS) : undefined}
      />
      {sorting && (
        <ChoiceSheet
          title="Sort by"
          choices={choicesOf(ORDER_SORTS, value => SORT_NAMES[value])}
          chosen={[sort]}
          onChoose={([chosen]) => section.setParams({sort: chosen})}
          onClose={() => setSorting(false)}
        />
      )}
    </PlantPage>
  );
}
