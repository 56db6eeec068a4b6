import type {Asset} from '@mmt/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {LoadState} from '@/components/ui/EmptyView';
import {Printer} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {useAnalytics} from '@/data/analyticsHooks';
import {useOnline} from '@/data/sessionHooks';
import {openPrintDialog, usePrintKey} from '@/device/PrintOut';
import {KeyFigures} from './components/KeyFigures';
import {useReportQuery} from './useReportQuery';

/** One machine's last 12 months, as a section of its page for managers. */
export function AssetFigures({asset: {id: assetId}}: {asset: Asset}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const {asked} = useReportQuery({assetId});
  const {figures, ...fetching} = useAnalytics(asked);
  const print = (): void => navigation.navigate('PrintRecord', {assetId});
  usePrintKey(useIsFocused() ? print : undefined);
  return (
    <Section
      ruled
      title="Last 12 months"
      action={
        openPrintDialog && (
          <Button look="link" label="Print record" icon={Printer} onPress={print} />
        )
      }
    >
      {figures ? (
        <KeyFigures figures={figures} asked={asked} names={['stops', 'downtime', 'cost']} />
      ) : online ? (
        <LoadState {...fetching} />
      ) : (
        <AppText quiet>These figures need a connection.</AppText>
      )}
    </Section>
  );
}
