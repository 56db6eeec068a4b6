import {nameWithTag, type Order, STATUS_NAMES} from '@mmt/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MissingRecord} from '@/components/plant/MissingRecord';
import type {PushedProps} from '@/components/plant/routing';
import {Row} from '@/components/ui/Flex';
import {useAnalytics, useOrdersOnRecord} from '@/data/analyticsHooks';
import {useAsset} from '@/data/assetHooks';
import {useNameOf} from '@/data/directoryHooks';
import {useMoney} from '@/data/sessionHooks';
import {spanText} from '@/format/dates';
import {counted, dotted, listed, subjectOf} from '@/format/words';
import {ReportFilters} from '@/screens/analytics/components/ReportFilters';
import {KEY_FIGURES, valueText} from '@/screens/analytics/figures';
import {usePlantTime} from '@/screens/analytics/usePlantTime';
import {useReportQuery} from '@/screens/analytics/useReportQuery';
import {colors} from '@/theme/tokens';
import {Letterhead, PaperFacts, PaperHeading, PaperText} from './components/Paper';
import {PaperChecklist} from './components/PaperChecklist';
import {PrintPage} from './components/PrintPage';
import {doneBy, type PaperWording, reportedBy, tickedText, verificationText} from './orderWords';

const PREVIEWED = 20;
const SUMMARY = [KEY_FIGURES.stops, KEY_FIGURES.downtime, KEY_FIGURES.cost, KEY_FIGURES.compliance];

function RecordEntry({order, wording}: {order: Order; wording: PaperWording}): ReactElement {
  const {nameOf, timeText} = wording;
  const crew = doneBy(order, wording);
  const assignees = listed(order.assigneeIds.map(nameOf));
  return (
    <View style={styles.entry}>
      <Row top>
        <PaperText look="strong" style={styles.title}>
          {subjectOf(order)}
        </PaperText>
        <PaperText look="strong">
          {order.duplicateOfId ? 'Duplicate' : STATUS_NAMES[order.status]}
        </PaperText>
      </Row>
      <PaperText look="quiet">
        {dotted(
          `Raised ${timeText(order.createdAt)} by ${reportedBy(order, wording)}`,
          order.source === 'preventive' && order.dueAt && `Due ${timeText(order.dueAt)}`,
          order.resolvedAt && `Resolved ${timeText(order.resolvedAt)}`,
          order.machineDown && 'Machine down',
        )}
      </PaperText>
      <PaperText look="quiet">
        {dotted(
          crew ? `Done by ${crew}` : assignees && `Assigned to ${assignees}`,
          verificationText(order, wording),
          order.checklistTotal > 0 && tickedText(order),
        )}
      </PaperText>
      {order.resolutionNote ? <PaperText>{order.resolutionNote}</PaperText> : null}
      <PaperChecklist order={order} />
    </View>
  );
}

const RecordEntries = memo(function Entries({orders}: {orders: Order[]}): ReactElement[] {
  const wording = {nameOf: useNameOf(), timeText: usePlantTime()};
  return orders.map(order => <RecordEntry key={order.id} order={order} wording={wording} />);
});

export function PrintRecordScreen({navigation, route}: PushedProps<'PrintRecord'>): ReactElement {
  const {assetId} = route.params;
  const query = useReportQuery(route.params);
  const asked = {...query.asked, assetId};
  const {asset, ...fetching} = useAsset(assetId);
  const {figures, ...summing} = useAnalytics(asked);
  const {orders, ...listing} = useOrdersOnRecord(asked);
  const money = useMoney();
  if (!asset) {
    return <MissingRecord title="Asset" {...fetching} />;
  }
  const documentOf = (shown: Order[] = []): ReactElement | undefined =>
    figures &&
    orders && (
      <>
        <Letterhead title={`Machine record: ${asset.name}`} subtitle={spanText(asked) ?? ''} />
        <PaperFacts
          facts={{
            Tag: asset.tag,
            Location: asset.location,
            Model: asset.model,
            Serial: asset.serial,
          }}
        />
        <PaperFacts
          facts={Object.fromEntries(
            SUMMARY.map(figure => [figure.label, valueText(figure, figures, money)]),
          )}
        />
        <PaperHeading>{`${counted(orders.length, 'work order')} raised in this range`}</PaperHeading>
        <RecordEntries orders={shown} />
        {shown.length < orders.length && (
          <PaperHeading>{`The printout goes on with ${(orders.length - shown.length).toLocaleString()} more.`}</PaperHeading>
        )}
      </>
    );
  return (
    <PrintPage
      title="Print record"
      subject={`${nameWithTag(asset)}, ${spanText(asked)}`}
      sources={[summing, listing]}
      controls={<ReportFilters rangeOnly {...query} onChange={navigation.setParams} />}
      preview={documentOf(orders?.slice(0, PREVIEWED))}
    >
      {documentOf(orders)}
    </PrintPage>
  );
}

const styles = StyleSheet.create({
  entry: {paddingVertical: 5, borderTopWidth: 1, borderTopColor: colors.hairline},
  title: {flex: 1},
});
