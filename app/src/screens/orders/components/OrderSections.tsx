import {isActive, stands} from '@mmt/domain';
import {Fragment, type ReactElement} from 'react';
import {MachineFixes} from '@/components/plant/machine/MachineFixes';
import {MachineNotes} from '@/components/plant/machine/MachineNotes';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {ChecklistSection} from './ChecklistSection';
import {DuplicatesSection} from './DuplicatesSection';
import {LogsSection} from './LogsSection';
import {MachineSection} from './MachineSection';
import {OtherOrdersSection} from './OtherOrdersSection';
import {PartsSection} from './PartsSection';
import {PhotosSection} from './PhotosSection';
import {RequestSection} from './RequestSection';

/** The machine, the request and the work, between an order's news and its record. */
export function OrderSections({order}: {order: ShownOrder}): ReactElement {
  const me = useMe();
  const {whole} = order;
  const active = isActive(order.status);
  const worked = whole && order.startedAt !== null;

  const request = (
    <Fragment key="request">
      <RequestSection order={order} />
      {whole && <PhotosSection order={order} />}
      <DuplicatesSection order={order} />
    </Fragment>
  );
  const work = (
    <Fragment key="work">
      <ChecklistSection ruled order={order} />
      {worked && <LogsSection order={order} />}
      {(worked || order.parts.length > 0) && <PartsSection order={order} />}
    </Fragment>
  );
  // Whoever is doing the job has read the request, and needs the timer and the parts to hand.
  const atWork = worked && active && stands(order, me, 'assignee');
  return (
    <>
      <MachineSection order={order} />
      {atWork ? [work, request] : [request, work]}
      {active && <OtherOrdersSection order={order} />}
      {active && me.role !== 'requester' && (
        <>
          <MachineFixes assetId={order.assetId} exceptOrderId={order.id} />
          <MachineNotes assetId={order.assetId} />
        </>
      )}
    </>
  );
}
