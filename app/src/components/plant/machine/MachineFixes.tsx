import {type Fix, maySeeFixes} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Caption} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {LoadState} from '@/components/ui/EmptyView';
import {Column} from '@/components/ui/Flex';
import {Package} from '@/components/ui/icons';
import {IconLine} from '@/components/ui/Pill';
import {Section} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {LAST_FIXES, useAllFixes, useLastFixes} from '@/data/assetHooks';
import {useMe} from '@/data/sessionHooks';
import {dateText} from '@/format/dates';
import {dotted, listed, orderName} from '@/format/words';
import {colors, space} from '@/theme/tokens';

function FixEntry({fix}: {fix: Fix}): ReactElement {
  return (
    <Column testID="fix" gap="xs" style={styles.entry}>
      <AppText kind="strong">
        {orderName(fix)} {fix.title}
      </AppText>
      {fix.resolutionNote ? <AppText selectable>{fix.resolutionNote}</AppText> : null}
      {fix.partNames.length > 0 && <IconLine icon={Package}>{fix.partNames.join(', ')}</IconLine>}
      <Caption>{dotted(dateText(fix.resolvedAt), listed(fix.byNames))}</Caption>
    </Column>
  );
}

function AllFixesSheet({assetId, onClose}: {assetId: string; onClose(): void}): ReactElement {
  const {fixes, loadMore, ...fetching} = useAllFixes(assetId);
  return (
    <Sheet title="All fixes" onClose={onClose}>
      {fixes.map(fix => (
        <FixEntry key={fix.id} fix={fix} />
      ))}
      <LoadState {...fetching} cards={2} />
      {loadMore ? (
        <Button look="white" label="Show older fixes" onPress={loadMore} />
      ) : (
        <Button look="grey" label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}

interface MachineFixesProps {
  assetId: string;
  /** On an order's page, which leaves the section out when there is no other fix. */
  exceptOrderId?: string;
}

/** What was last done to a machine, for those who may see it. */
export function MachineFixes({assetId, exceptOrderId}: MachineFixesProps): ReactElement | null {
  const allowed = maySeeFixes(useMe());
  const {fixes, loading} = useLastFixes(assetId);
  const [showingAll, setShowingAll] = useState(false);
  const shown = (fixes ?? []).filter(fix => fix.id !== exceptOrderId).slice(0, LAST_FIXES);
  if (!allowed || (exceptOrderId && shown.length === 0)) {
    return null;
  }
  return (
    <Section
      ruled
      title="Last fixes"
      action={
        fixes &&
        fixes.length > LAST_FIXES && (
          <Button
            look="link"
            label="See all"
            aria-label="See all: fixes"
            onPress={() => setShowingAll(true)}
          />
        )
      }
    >
      {shown.map(fix => (
        <FixEntry key={fix.id} fix={fix} />
      ))}
      {loading && <SkeletonCards count={1} />}
      {!loading && shown.length === 0 && (
        <AppText quiet>
          {fixes
            ? 'Nothing has been fixed here yet.'
            : 'They will show once the server can be reached.'}
        </AppText>
      )}
      {showingAll && <AllFixesSheet assetId={assetId} onClose={() => setShowingAll(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: {paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.tintBorder},
});
