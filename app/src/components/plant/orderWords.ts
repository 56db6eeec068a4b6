import {nameOnOrder, type OrderRow, wasReported} from '@mmt/domain';
import {useNameOf} from '@/data/directoryHooks';
import {assetLine, dotted} from '@/format/words';

/** The machine, told from its namesakes by its tag and place. */
export const machineLine = ({asset}: Pick<OrderRow, 'asset'>): string =>
  dotted(asset.name, assetLine(asset));

/** Who reported an order, or else where it came from. */
export function useReporterOf(): (order: OrderRow) => string {
  const nameOf = useNameOf();
  return order => {
    if (!wasReported(order)) {
      return order.imported ? 'Imported' : 'Preventive';
    }
    const name = nameOnOrder(order, order.requesterId) ?? nameOf(order.requesterId);
    return `By ${name}${order.fromGuest ? ' (guest)' : ''}`;
  };
}
