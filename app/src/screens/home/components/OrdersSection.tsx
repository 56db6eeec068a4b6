import type {OrderFilter} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {filterParams} from '@/api/orders/orderRequests';
import {OrderStack} from '@/components/plant/OrderStack';
import {useGoToSection} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Section} from '@/components/ui/Section';
import {type OrderList, useOrderList} from '@/data/orderHooks';
import {NO_FILTERS} from '@/screens/orderList/listParams';

export const HOME_PAGE_SIZE = 20;

/** Opens the full list with exactly this filter. */
export function useOpenList(): (filter: OrderFilter) => void {
  const goToSection = useGoToSection();
  return filter => goToSection('Orders', {...NO_FILTERS, ...filterParams(filter)});
}

interface OrdersSectionProps {
  title: string;
  filter: OrderFilter;
  most: number;
  /** Without this, the section is left out while it has nothing. */
  empty?: ReactNode;
}

export function ListedSection({
  title,
  filter,
  most,
  empty,
  list,
}: OrdersSectionProps & {list: OrderList}): ReactElement | null {
  const openList = useOpenList();
  const some = list.orders.length > 0;
  return some || empty ? (
    <Section
      title={title}
      action={
        some && (
          <Button
            look="link"
            label="See all"
            aria-label={`See all: ${title}`}
            onPress={() => openList(filter)}
          />
        )
      }
    >
      <OrderStack list={list} most={most} empty={empty} />
    </Section>
  ) : null;
}

export function OrdersSection(props: OrdersSectionProps): ReactElement {
  return <ListedSection {...props} list={useOrderList(props.filter, HOME_PAGE_SIZE)} />;
}
