import {durationText, type Stop} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {ImportExport} from '@/components/plant/ImportExport';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordName, RecordTile} from '@/components/plant/RecordTile';
import type {PushedProps} from '@/components/plant/routing';
import {Caption} from '@/components/ui/AppText';
import type {TableColumn} from '@/components/ui/DataTable';
import {EmptyView} from '@/components/ui/EmptyView';
import {Factory} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {PagedList} from '@/components/ui/PagedList';
import {Facts} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {type ShownStop, useStops} from '@/data/analyticsHooks';
import {assetLine} from '@/format/words';
import {ReportFilters} from './components/ReportFilters';
import {PHASE_LOOKS} from './figures';
import {usePlantTime} from './usePlantTime';
import {useReportQuery} from './useReportQuery';

const ordersText = ({orders: [first], orderCount}: Stop): string =>
  `#${first?.number} ${first?.title}${orderCount > 1 ? `, and ${orderCount - 1} more` : ''}`;

const wholeLength = ({minutes, lengthMinutes}: Stop): string | null =>
  lengthMinutes > minutes ? `of ${durationText(lengthMinutes)}` : null;

const downtimeCell = (stop: Stop): ReactElement => (
  <RecordName name={durationText(stop.minutes)} detail={wholeLength(stop)} />
);

export function StopsScreen({navigation, route}: PushedProps<'Stops'>): ReactElement {
  const query = useReportQuery(route.params);
  const stops = useStops(query.asked);
  const timeText = usePlantTime();
  const [choosing, setChoosing] = useState<Stop>();

  function openOrder(id: string): void {
    setChoosing(undefined);
    navigation.navigate('Order', {id});
  }
  const open = (stop: ShownStop): void =>
    stop.orderCount === 1 && stop.orders[0] ? openOrder(stop.orders[0].id) : setChoosing(stop);
  const until = ({endedAt}: Stop): string => (endedAt ? timeText(endedAt) : 'still down');

  const columns: TableColumn<ShownStop>[] = [
    {
      title: 'Machine',
      flex: 3,
      cell: ({asset}) => <RecordName name={asset.name} detail={assetLine(asset)} />,
    },
    {title: 'From, until', flex: 3, cell: stop => `${timeText(stop.startedAt)}\n${until(stop)}`},
    {title: 'Downtime', flex: 2.2, cell: downtimeCell},
    ...PHASE_LOOKS.map(({field, name}) => ({
      title: name,
      flex: 1.8,
      cell: (stop: Stop) => durationText(stop[field]),
    })),
    {title: 'Orders', flex: 4, cell: ordersText},
  ];
  return (
    <PlantPage
      needsConnection
      title="Stops"
      scroll={false}
      actions={<ImportExport kind="downtime" filters={query.asked} />}
    >
      <ReportFilters {...query} onChange={navigation.setParams} />
      <Caption>
        Overlapping orders make one stop. Its minutes are cut at the edges of the range.
      </Caption>
      <PagedList
        {...stops}
        table={{columns, onOpen: open, rowTestID: 'stop-row'}}
        card={stop => (
          <RecordTile
            testID="stop-row"
            name={stop.asset.name}
            detail={assetLine(stop.asset)}
            trailing={downtimeCell(stop)}
            onPress={() => open(stop)}
          >
            <RecordName
              name={ordersText(stop)}
              detail={`${timeText(stop.startedAt)} – ${until(stop)}`}
            />
            <Facts
              columns={3}
              facts={PHASE_LOOKS.map(({field, name}) => ({
                label: name,
                value: durationText(stop[field]),
              }))}
            />
          </RecordTile>
        )}
        empty={
          <EmptyView
            icon={Factory}
            title="No stops in this range"
            message="A stop begins when an order says that its machine is down."
          />
        }
      />
      {choosing && (
        <Sheet title="The orders of this stop" onClose={() => setChoosing(undefined)}>
          {choosing.orders.map(({id, number, title}) => (
            <OptionRow key={id} label={`#${number} ${title}`} onPress={() => openOrder(id)} />
          ))}
        </Sheet>
      )}
    </PlantPage>
  );
}
