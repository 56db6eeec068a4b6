import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import type {SectionProps} from '@/components/plant/routing';
import {EmptyView, LoadFailed} from '@/components/ui/EmptyView';
import {ChartColumn} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useAnalytics} from '@/data/analyticsHooks';
import {openPrintDialog} from '@/device/PrintOut';
import {PrintButton} from '@/screens/print/PrintButton';
import {ReportPrintOut} from '@/screens/print/ReportPrintOut';
import {CostPanels} from './components/CostPanels';
import {DowntimePanels} from './components/DowntimePanels';
import {KeyFigures} from './components/KeyFigures';
import {BacklogPanel, OrderPanels} from './components/OrderPanels';
import {PanelGrid} from './components/Panel';
import {ReportFilters} from './components/ReportFilters';
import {isEmpty} from './figures';
import {useReportQuery} from './useReportQuery';

export function AnalyticsScreen({navigation, route}: SectionProps<'Analytics'>): ReactElement {
  const {navigate} = useNavigation();
  const {asked, replaced} = useReportQuery(route.params);
  const {figures, error, refresh} = useAnalytics(asked);
  const report = figures && {figures, asked};
  return (
    <PlantPage
      title="Analytics"
      onRefresh={refresh}
      actions={<PrintButton label="Print report" onPress={() => navigate('PrintReport', asked)} />}
    >
      <ReportFilters asked={asked} replaced={replaced} onChange={navigation.setParams} />
      {error ? (
        <LoadFailed message={error} onRetry={refresh} />
      ) : report ? (
        <>
          {openPrintDialog && <ReportPrintOut asked={asked} />}
          <KeyFigures {...report} names={['orders', 'cost', 'mean', 'compliance']} />
          {isEmpty(figures) ? (
            <>
              <EmptyView
                icon={ChartColumn}
                title="No data in this range."
                message="Choose other dates, or other machines."
              />
              <PanelGrid>
                <BacklogPanel {...report} />
              </PanelGrid>
            </>
          ) : (
            <>
              <KeyFigures {...report} names={['downtime', 'stops', 'mttr', 'mtbf', 'answer']} />
              <PanelGrid key={JSON.stringify(asked)}>
                <DowntimePanels {...report} />
                <CostPanels {...report} />
                <OrderPanels {...report} />
                <BacklogPanel {...report} />
              </PanelGrid>
            </>
          )}
        </>
      ) : (
        <SkeletonCards />
      )}
    </PlantPage>
  );
}
