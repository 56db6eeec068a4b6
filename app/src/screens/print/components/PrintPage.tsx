import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PlantPage} from '@/components/plant/PlantPage';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Printer} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import type {Fetching} from '@/data/fetchingOf';
import {openPrintDialog, PrintFlow} from '@/device/PrintOut';
import {colors, radii, space} from '@/theme/tokens';

interface PrintPageProps {
  title: string;
  /** What the document is, for the foot of each page. */
  subject: string;
  /** What it is made from, while that is fetched. */
  sources?: Fetching[];
  /** Above the preview. */
  controls?: ReactNode;
  /** Only the start of a long document. */
  preview?: ReactNode;
  /** The document, once all of it can be drawn. */
  children: ReactNode;
}

/** Shows a document as it will be printed. The browser's own Print gives the same as the button. */
export function PrintPage({
  title,
  subject,
  sources = [],
  controls,
  preview,
  children,
}: PrintPageProps): ReactElement {
  const inFront = useIsFocused();
  const error = sources.find(source => source.error)?.error;
  const print = children && openPrintDialog && (
    <Button label="Print" icon={Printer} onPress={openPrintDialog} />
  );
  return (
    <PlantPage title={title} actions={print}>
      {controls}
      {!openPrintDialog && <AppText quiet>To print, open the web app in a browser.</AppText>}
      {children ? (
        <ScrollView horizontal role="region" aria-label="Preview" tabIndex={0} style={styles.desk}>
          <View style={styles.paper}>{preview ?? children}</View>
          {inFront && <PrintFlow footer={subject}>{children}</PrintFlow>}
        </ScrollView>
      ) : error ? (
        <LoadFailed message={error} onRetry={() => sources.forEach(source => source.refresh())} />
      ) : (
        <SkeletonCards />
      )}
    </PlantPage>
  );
}

const A4_WIDTH = 794;

const styles = StyleSheet.create({
  desk: {flexGrow: 0},
  paper: {
    width: A4_WIDTH,
    padding: space.xxl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
});
