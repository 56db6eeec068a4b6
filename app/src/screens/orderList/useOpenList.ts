import type {OrderFilter} from '@mmt/domain';
import {useGoToSection} from '@/components/plant/routing';
import {filterParams} from '@/data/orderHooks';
import {NO_FILTERS} from './listParams';

/** Opens the full list with exactly this filter. */
export function useOpenList(): (filter: OrderFilter) => void {
  const goToSection = useGoToSection();
  return filter => goToSection('Orders', {...NO_FILTERS, ...filterParams(filter)});
}
