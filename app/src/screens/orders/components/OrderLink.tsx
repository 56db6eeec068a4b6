import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {OptionRow} from '@/components/ui/OptionRow';
import {useOrder} from '@/data/orderHooks';
import {subjectOf} from '@/format/words';

/** Opens another order over this one, so that Back returns here. */
export function useOpenOther(): (id: string) => void {
  const navigation = useNavigation();
  return id => navigation.dispatch(StackActions.push('Order', {id}));
}

/** Leads to a related order, for those who may see it. */
export function OrderLink({id, relation}: {id: string; relation: string}): ReactElement | null {
  const open = useOpenOther();
  const {order} = useOrder(id);
  return order ? (
    <OptionRow flush label={`${relation} ${subjectOf(order)}`} onPress={() => open(id)} />
  ) : null;
}
