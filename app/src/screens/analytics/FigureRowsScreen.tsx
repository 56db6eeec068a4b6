import {durationText, type FigureRow, ORDER_FIGURES, type OrderFigure} from '@mmt/domain';
import type {ReactElement} from 'react';
import {OrderStatusBadge} from '@/components/plant/Badges';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordName, RecordTile} from '@/components/plant/RecordTile';
import type {PushedProps} from '@/components/plant/routing';
import {AppText, Caption} from '@/components/ui/AppText';
import type {TableColumn} from '@/components/ui/DataTable';
import {Row} from '@/components/ui/Flex';
import {PagedList} from '@/components/ui/PagedList';
import {Pill} from '@/components/ui/Pill';
import {type ShownFigureRow, useFigureRows} from '@/data/analyticsHooks';
import {useMoney} from '@/data/sessionHooks';
import {assetLine, subjectOf} from '@/format/words';
import {NoData} from './components/Panel';
import {ReportFilters} from './components/ReportFilters';
import {OUTCOME_LOOKS, secondsText} from './figures';
import {usePlantTime} from './usePlantTime';
import {useReportQuery} from './useReportQuery';

const DUE = {when: 'Due', value: 'Outcome'};

const WORDS: Record<OrderFigure, {title: string; when: string; value: string}> = {
  cost: {title: 'Costs and corrections', when: 'Logged', value: 'Cost'},
  resolution: {title: 'Resolution times', when: 'Raised', value: 'Resolved after'},
  answer: {title: 'Answered calls', when: 'Raised', value: 'Answered after'},
  preventive: {title: 'Preventive orders', ...DUE},
  onTime: {title: 'Preventive, on time', ...DUE},
  late: {title: 'Preventive, late', ...DUE},
  cancelled: {title: 'Preventive, cancelled', ...DUE},
  notDueYet: {title: 'Preventive, not due yet', ...DUE},
};

export function FigureRowsScreen({navigation, route}: PushedProps<'FigureRows'>): ReactElement {
  const query = useReportQuery(route.params);
  const figure = ORDER_FIGURES.find(each => each === route.params.figure) ?? 'cost';
  const rows = useFigureRows({...query.asked, figure});
  const timeText = usePlantTime();
  const money = useMoney();
  const words = WORDS[figure];
  const open = ({orderId}: ShownFigureRow): void => navigation.navigate('Order', {id: orderId});

  const inWords = figure === 'cost' ? money : figure === 'answer' ? secondsText : durationText;
  const valueCell = ({outcome, value}: FigureRow): ReactElement =>
    outcome ? (
      <Pill label={OUTCOME_LOOKS[outcome].label} tone={OUTCOME_LOOKS[outcome].tone} />
    ) : (
      <AppText kind="strong">{inWords(value ?? 0)}</AppText>
    );
  const columns: TableColumn<ShownFigureRow>[] = [
    {title: 'Order', flex: 5, cell: row => <RecordName name={subjectOf(row)} />},
    {
      title: 'Machine',
      flex: 3,
      cell: ({asset}) => <RecordName name={asset.name} detail={assetLine(asset)} />,
    },
    {title: 'Status', flex: 2, cell: row => <OrderStatusBadge status={row.status} />},
    {title: words.when, flex: 3, cell: row => timeText(row.at)},
    {title: words.value, flex: 2, cell: valueCell},
  ];
  return (
    <PlantPage needsConnection title={words.title} scroll={false}>
      <ReportFilters {...query} onChange={navigation.setParams} />
      <PagedList
        {...rows}
        table={{columns, onOpen: open, rowTestID: 'figure-row'}}
        card={row => (
          <RecordTile
            testID="figure-row"
            name={subjectOf(row)}
            detail={`${row.asset.name} · ${row.asset.tag}`}
            trailing={valueCell(row)}
            onPress={() => open(row)}
          >
            <Row spread wrap>
              <Caption>
                {words.when} {timeText(row.at)}
              </Caption>
              <OrderStatusBadge status={row.status} />
            </Row>
          </RecordTile>
        )}
        empty={<NoData />}
      />
    </PlantPage>
  );
}
