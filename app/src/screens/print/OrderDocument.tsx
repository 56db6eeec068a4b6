import {durationText, logCost, STATUS_NAMES, usageCost} from '@mmt/domain';
import type {ReactElement} from 'react';
import type {ShownOrder} from '@/data/orderHooks';
import {useMoney} from '@/data/sessionHooks';
import {figureText} from '@/format/numbers';
import {capitalized, listed} from '@/format/words';
import {usePlantTime} from '@/screens/analytics/usePlantTime';
import {timelineOf} from '@/screens/orders/timeline';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {Letterhead, PaperFacts, PaperHeading, PaperTable, PaperText} from './components/Paper';
import {PaperChecklist} from './components/PaperChecklist';
import {PaperPhotos} from './components/PaperPhotos';
import {doneBy, type PaperWording, reportedBy, tickedText, verificationText} from './orderWords';

interface PartProps {
  order: ShownOrder;
  wording: PaperWording;
}

function Costs({order, wording}: PartProps): ReactElement | null {
  const money = useMoney();
  const priced = order.totals.total !== null;
  const rows = [
    ...order.logs.map(log => [
      wording.timeText(log.loggedAt),
      [wording.nameOf(log.technicianId), log.note].filter(Boolean).join(': '),
      durationText(log.minutes),
      priced && money(logCost(log)),
    ]),
    ...order.parts.map(part => [
      wording.timeText(part.addedAt),
      part.nameSnapshot,
      [figureText(part.quantity), money(part.unitCostSnapshot)].filter(Boolean).join(' × '),
      priced && money(usageCost(part)),
    ]),
  ];
  return rows.length === 0 ? null : (
    <>
      <PaperHeading>Time and parts</PaperHeading>
      <PaperTable
        columns={[
          {flex: 1, look: 'quiet'},
          {flex: 2.4},
          {flex: 1, right: true},
          {flex: 0.8, right: true},
        ]}
        rows={[
          ...rows,
          ['', 'Total', durationText(order.totals.minutes), money(order.totals.total)],
        ]}
      />
    </>
  );
}

function Passage({title, text}: {title: string; text: string | null}): ReactElement | null {
  return text ? (
    <>
      <PaperHeading>{title}</PaperHeading>
      <PaperText>{text}</PaperText>
    </>
  ) : null;
}

function Particulars({order, wording}: PartProps): ReactElement {
  const {nameOf, timeText} = wording;
  return (
    <>
      <Letterhead title={`Work order #${order.number}`} subtitle={order.title} />
      <PaperFacts
        facts={{
          Machine: order.asset.name,
          Tag: order.asset.tag,
          Location: order.asset.location,
          'Machine down': order.machineDown ? 'Yes' : 'No',
          Status: STATUS_NAMES[order.status],
          Priority: capitalized(order.priority),
          Category: capitalized(order.category),
          'Raised by': reportedBy(order, wording),
          Raised: timeText(order.createdAt),
          Due: order.dueAt && timeText(order.dueAt),
          Resolved: order.resolvedAt && timeText(order.resolvedAt),
          Closed: order.closedAt && timeText(order.closedAt),
          'Assigned to': listed(order.assigneeIds.map(nameOf)),
          'Done by': doneBy(order, wording),
        }}
      />
      <Passage title="Description" text={order.description} />
      <Passage title="What was done" text={order.resolutionNote} />
      <Passage title="Verification" text={verificationText(order, wording)} />
      {order.checklistTotal > 0 && <PaperHeading>{tickedText(order)}</PaperHeading>}
      <PaperChecklist order={order} />
      <Costs order={order} wording={wording} />
    </>
  );
}

function Timeline({order, wording}: PartProps): ReactElement {
  const money = useMoney();
  return (
    <>
      <PaperHeading>Timeline</PaperHeading>
      <PaperTable
        columns={[{flex: 1, look: 'quiet'}, {flex: 4.35}]}
        rows={timelineOf(order, {...wording, money})
          .reverse()
          .map(({when, sentence, quote}) => [when, quote ? `${sentence}\n“${quote}”` : sentence])}
      />
      {order.pending && (
        <Passage title="Pending sync" text="Some of this has not reached the server yet." />
      )}
    </>
  );
}

interface OrderDocumentProps {
  order: ShownOrder;
  /** Only its photos, since they must have loaded by the time that printing begins. */
  waiting?: boolean;
  thumbnails?: boolean;
}

export function OrderDocument({order, waiting, thumbnails}: OrderDocumentProps): ReactElement {
  const wording = {nameOf: useOrderNames(order), timeText: usePlantTime()};
  const photos = order.attachments.filter(photo => photo.uploadState === 'uploaded');
  return (
    <>
      {!waiting && <Particulars order={order} wording={wording} />}
      {!waiting && photos.length > 0 && <PaperHeading>Photos</PaperHeading>}
      <PaperPhotos photos={photos} thumbnails={thumbnails} />
      {!waiting && <Timeline order={order} wording={wording} />}
    </>
  );
}
