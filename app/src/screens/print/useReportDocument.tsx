import {
  type Analytics,
  type AnalyticsQuery,
  dayField,
  nameWithTag,
  OUTCOMES,
  periodBefore,
  PRIORITIES,
  STATUS_NAMES,
  STATUSES,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Column, Row} from '@/components/ui/Flex';
import {useAnalytics} from '@/data/analyticsHooks';
import {useAsset} from '@/data/assetHooks';
import type {Fetching} from '@/data/fetchingOf';
import {useMoney} from '@/data/sessionHooks';
import {spanText} from '@/format/dates';
import {figureText} from '@/format/numbers';
import {capitalized} from '@/format/words';
import {
  ageName,
  hoursText,
  KEY_FIGURES,
  type KeyFigure,
  OUTCOME_LOOKS,
  valueText,
} from '@/screens/analytics/figures';
import {MonthTable} from './components/MonthTable';
import {Letterhead, PaperTable} from './components/Paper';

const TITLE = 'Maintenance report';
const WORST = 5;

/** Short lists of names and values, side by side. */
function Lists({
  lists,
  valueFlex,
}: {
  lists: Record<string, string[][]>;
  valueFlex: number;
}): ReactElement {
  return (
    <Row top gap="lg">
      {Object.entries(lists).map(([title, rows]) => (
        <Column key={title} fill gap="none">
          <PaperTable
            oneLine
            columns={[
              {title, flex: 1},
              {flex: valueFlex, right: true},
            ]}
            rows={rows.length > 0 ? rows : [['None']]}
          />
        </Column>
      ))}
    </Row>
  );
}

function Breakdowns({figures}: {figures: Analytics}): ReactElement {
  const money = useMoney();
  return (
    <>
      <Lists
        valueFlex={0.5}
        lists={{
          'Machines that lose most': figures.downtimeByAsset
            .slice(0, WORST)
            .map(({name, tag, minutes}) => [`${tag} · ${name}`, hoursText(minutes)]),
          'Locations that lose most': figures.downtimeByLocation
            .slice(0, WORST)
            .map(({location, minutes}) => [location || 'No location', hoursText(minutes)]),
          'Top 5 costliest assets': figures.topAssets.map(({name, tag, cost}) => [
            `${tag} · ${name}`,
            money(cost),
          ]),
        }}
      />
      <Lists
        valueFlex={0.45}
        lists={{
          'Orders by status': STATUSES.map(status => [
            STATUS_NAMES[status],
            figureText(figures.byStatus[status]),
          ]),
          'Orders by priority': [...PRIORITIES]
            .reverse()
            .map(priority => [capitalized(priority), figureText(figures.byPriority[priority])]),
          'Preventive orders': OUTCOMES.map(name => OUTCOME_LOOKS[name]).map(({label, field}) => [
            label,
            figureText(figures[field]),
          ]),
          'Today’s backlog': figures.backlog.map(age => [ageName(age), figureText(age.count)]),
        }}
      />
    </>
  );
}

interface ReportDocument {
  subject: string;
  sources: Fetching[];
  /** Once the figures of both periods have come. */
  content?: ReactElement;
}

export function useReportDocument(asked: AnalyticsQuery): ReportDocument {
  const before = {...asked, ...periodBefore(asked)};
  // A range of many decades has no period before it that can be asked for.
  const compared = dayField.safeParse(before.from).success;
  const present = useAnalytics(asked);
  const earlier = useAnalytics(compared ? before : asked);
  const [figures, earlierFigures] = [present.figures, earlier.figures];
  const {asset} = useAsset(asked.assetId);
  const money = useMoney();
  const machines = asset ? nameWithTag(asset) : asked.location || 'All machines';
  return {
    subject: `${TITLE}, ${spanText(asked)}`,
    sources: [present, earlier],
    content: figures && earlierFigures && (
      <>
        <Letterhead title={TITLE} subtitle={`${spanText(asked)} · ${machines}`} />
        <PaperTable
          oneLine
          columns={[
            {flex: 4.6},
            {title: spanText(asked), flex: 5, right: true, look: 'strong'},
            {title: compared && spanText(before), flex: 5, right: true},
            {flex: 0},
            {title: 'How it is counted', flex: 8, look: 'quiet'},
          ]}
          rows={Object.values<KeyFigure>(KEY_FIGURES).map(figure => [
            figure.label,
            valueText(figure, figures, money),
            compared && valueText(figure, earlierFigures, money),
            null,
            figure.note(figures),
          ])}
        />
        <MonthTable figures={figures} />
        <Breakdowns figures={figures} />
      </>
    ),
  };
}
