import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import type {SectionProps} from '@/components/plant/routing';
import {LoadState} from '@/components/ui/EmptyView';
import {Printer} from '@/components/ui/icons';
import {PageAction} from '@/components/ui/PageAction';
import {useAnalytics} from '@/data/analyticsHooks';
import {openPrintDialog} from '@/device/PrintOut';
import {ReportPrintOut} from '@/screens/print/ReportPrintOut';
import {CostPanels} from './components/CostPanels';
import {DowntimePanels} from './components/DowntimePanels';
import {KeyFigures} from './components/KeyFigures';
import {BacklogPanel, OrderPanels} from './components/OrderPanels';
import {NoData, PanelGrid, type Report} from './components/Panel';
import {ReportFilters} from './components/ReportFilters';
import {isEmpty} from './figures';
import {useReportQuery} from './useReportQuery';

function ReportView(report: Report): ReactElement {
  const empty = isEmpty(report.figures);
  return (
    <>
      {openPrintDialog && <ReportPrintOut asked={report.asked} />}
      <KeyFigures {...report} names={['orders', 'cost', 'mean', 'compliance']} />
      {empty ? (
        <NoData />
      ) : (
        <KeyFigures {...report} names={['downtime', 'stops', 'mttr', 'mtbf', 'answer']} />
      )}
      <PanelGrid key={JSON.stringify(report.asked)}>
        {!empty && (
          <>
            <DowntimePanels {...report} />
            <CostPanels {...report} />
            <OrderPanels {...report} />
          </>
        )}
        <BacklogPanel {...report} />
      </PanelGrid>
    </>
  );
}

export function AnalyticsScreen({navigation, route}: SectionProps<'Analytics'>): ReactElement {
  const {navigate} = useNavigation();
  const {asked, replaced} = useReportQuery(route.params);
  const {figures, ...fetching} = useAnalytics(asked);
  const print = (): void => navigate('PrintReport', asked);
  return (
    <PlantPage
      title="Analytics"
      onRefresh={fetching.refresh}
      actions={
        openPrintDialog && <PageAction label="Print report" icon={Printer} onPress={print} />
      }
    >
      <ReportFilters asked={asked} replaced={replaced} onChange={navigation.setParams} />
      <LoadState {...fetching} cards={3}>
        {figures && <ReportView figures={figures} asked={asked} />}
      </LoadState>
    </PlantPage>
  );
}
