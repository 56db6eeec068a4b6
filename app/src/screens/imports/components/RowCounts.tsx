import {type ImportRecord, ROW_OUTCOMES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Hint} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {OUTCOME_LOOKS} from '@/screens/imports/importWords';
import {textWidth, tones} from '@/theme/tokens';

export function RowCounts({counts}: Pick<ImportRecord, 'counts'>): ReactElement {
  return (
    <Row wrap gap="md" role="status">
      {ROW_OUTCOMES.map(outcome => {
        const {label, tone} = OUTCOME_LOOKS[outcome];
        return (
          <GlassPanel key={outcome} gap="none" testID={`count-${outcome}`} style={styles.tile}>
            <AppText kind="title" color={tones[counts[outcome] > 0 ? tone : 'grey'].text}>
              {counts[outcome].toLocaleString()}
            </AppText>
            <Hint>{label}</Hint>
          </GlassPanel>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1, flexBasis: textWidth(130)}});
