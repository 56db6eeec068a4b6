import type {AnalyticsQuery} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PrintFlow, usePrinting} from '@/device/PrintOut';
import {useReportDocument} from './useReportDocument';

/** While it is on the screen in front, the browser's own Print gives the report. */
export function ReportPrintOut({asked}: {asked: AnalyticsQuery}): ReactElement | null {
  const {subject, content} = useReportDocument(asked);
  const inFront = useIsFocused();
  const printing = usePrinting();
  return inFront && printing && content ? <PrintFlow footer={subject}>{content}</PrintFlow> : null;
}
