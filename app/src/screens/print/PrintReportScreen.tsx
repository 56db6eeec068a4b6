import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {ReportFilters} from '@/screens/analytics/components/ReportFilters';
import {useReportQuery} from '@/screens/analytics/useReportQuery';
import {PrintPage} from './components/PrintPage';
import {useReportDocument} from './useReportDocument';

export function PrintReportScreen({navigation, route}: PushedProps<'PrintReport'>): ReactElement {
  const query = useReportQuery(route.params);
  const {content, ...report} = useReportDocument(query.asked);
  return (
    <PrintPage
      {...report}
      title="Print report"
      controls={<ReportFilters {...query} onChange={navigation.setParams} />}
    >
      {content}
    </PrintPage>
  );
}
