import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppIcon} from '@/components/ui/AppIcon';
import {AppText, Hint} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Flex';
import {CloudOff, TriangleAlert, WifiOff} from '@/components/ui/icons';
import {IconLine} from '@/components/ui/Pill';
import {useWarning} from '@/data/assetHooks';
import {useOnline} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {ageText, whenText} from '@/format/dates';
import {colors, radii, space, tones} from '@/theme/tokens';

export const NO_LOCK = 'A warning informs. It does not replace a lock.';

interface MachineWarningProps {
  assetId: string;
  /** For a page that is not about this machine alone. */
  machineName?: string;
  /** Buttons under it. */
  children?: ReactNode;
}

/** A machine's warning, if it has one. */
export function MachineWarning({
  assetId,
  machineName,
  children,
}: MachineWarningProps): ReactElement | null {
  const {warning, unsent} = useWarning(assetId);
  const online = useOnline();
  const now = useNow();
  return (
    warning && (
      <Column testID="machine-warning" gap="sm" style={styles.panel}>
        <Row role="alert" top gap="md">
          <AppIcon shape={TriangleAlert} size={36} color={tones.amber.text} />
          <Column gap="xs" fill>
            <AppText kind="strong" color={tones.amber.text}>
              {machineName ? `Warning on ${machineName}` : 'Warning'}
            </AppText>
            <AppText kind="section" selectable>
              {warning.text}
            </AppText>
            <Hint>
              {warning.byName}, {whenText(warning.at)}. {NO_LOCK}
            </Hint>
          </Column>
        </Row>
        {unsent && (
          <IconLine icon={CloudOff} color={colors.pending}>
            Not sent. Others cannot see it yet.
          </IconLine>
        )}
        {!unsent && !online && (
          <IconLine icon={WifiOff}>
            Set {ageText(warning.at, now)} ago. You are offline, so it may have changed.
          </IconLine>
        )}
        {children}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: tones.amber.text,
    backgroundColor: tones.amber.fill,
  },
});
