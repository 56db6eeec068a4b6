import type {OrderFilter} from '@mmt/domain';
import type {ReactElement} from 'react';
import {OrderStack, type OrderStackProps} from '@/components/plant/OrderStack';
import {Button} from '@/components/ui/Buttons';
import {Section} from '@/components/ui/Section';
import {type OrderList, type ShownOrder, useOrderList} from '@/data/orderHooks';
import {useOpenList} from '@/screens/orderList/useOpenList';

export const HOME_PAGE_SIZE = 20;

/** The start of a list, less the orders that Home already shows `above` it. */
export function useHomeList(
  filter: OrderFilter,
  above: readonly ShownOrder[] = [],
  skip = false,
): OrderList {
  const list = useOrderList(filter, HOME_PAGE_SIZE, skip);
  return {...list, orders: list.orders.filter(order => !above.includes(order))};
}

interface ListedSectionProps extends OrderStackProps {
  title: string;
  /** What "See all" opens. */
  filter: OrderFilter;
}

/** Without `empty`, the section is left out while it has nothing. */
export function ListedSection({title, filter, ...stack}: ListedSectionProps): ReactElement | null {
  const openList = useOpenList();
  const {orders, loadMore} = stack.list;
  const more = orders.length - stack.most;
  return orders.length > 0 || stack.empty ? (
    <Section
      title={title}
      action={
        orders.length > 0 && (
          <Button
            look="link"
            label={more > 0 ? `See all (${more}${loadMore ? '+' : ''} more)` : 'See all'}
            aria-label={`See all: ${title}`}
            onPress={() => openList(filter)}
          />
        )
      }
    >
      <OrderStack {...stack} />
    </Section>
  ) : null;
}

export function OrdersSection({
  above,
  ...section
}: Omit<ListedSectionProps, 'list'> & {above?: readonly ShownOrder[]}): ReactElement {
  return <ListedSection {...section} list={useHomeList(section.filter, above)} />;
}
