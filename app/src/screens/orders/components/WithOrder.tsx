import type {ReactElement} from 'react';
import {PlantPage} from '../../../components/plant/PlantPage';
import {Blank, LoadFailed} from '../../../components/ui/Blank';
import {Search} from '../../../components/ui/glyphs';
import {Placeholders} from '../../../components/ui/Placeholders';
import {useOrder} from '../../../data/orderHooks';
import type {Fetching} from '../../../data/useMirrored';
import type {ShownOrder} from '../../../sync/replay';

interface WithOrderProps {
  id: string;
  title: string;
  /** Draws as soon as the order's list row is known, without waiting for the rest. */
  early?: boolean;
  children(order: ShownOrder, fetching: Fetching): ReactElement;
}

/** The loading, error and not-found states of every screen that is about one order. */
export function WithOrder({id, title, early, children}: WithOrderProps): ReactElement {
  const {order, missing, ...fetching} = useOrder(id);
  if (order && (order.whole || early)) {
    return children(order, fetching);
  }
  return (
    <PlantPage title={title}>
      {missing ? (
        <Blank
          glyph={Search}
          title="This order isn’t available"
          message="It does not exist, or it is not one of yours."
        />
      ) : (
        <NotYetHere {...fetching} />
      )}
    </PlantPage>
  );
}

export function NotYetHere({error, refresh}: Fetching): ReactElement {
  return error ? <LoadFailed message={error} onRetry={refresh} /> : <Placeholders count={2} />;
}
