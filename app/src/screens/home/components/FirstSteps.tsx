import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconTile} from '@/components/ui/AppIcon';
import {AppText} from '@/components/ui/AppText';
import {GlassPanel} from '@/components/ui/Glass';
import {Check, Factory, FileSpreadsheet, UserPlus} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {useCopy} from '@/data/copyHooks';
import {WhoAnswers} from '@/screens/calls/WhoAnswers';

const DONE = <IconTile shape={Check} tone="green" />;

/** Leads a new manager to first machines and a first invite, and goes once both are there. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const assets = useCopy('assets');
  const users = useCopy('users');
  const known = [assets, users].every(copy => !copy.loading && !copy.error);
  const needsAsset = assets.items.length === 0;
  const alone = users.items.length === 1;
  return known && (needsAsset || alone) ? (
    <GlassPanel gap="sm">
      <AppText kind="section" heading={2}>
        Get your plant started
      </AppText>
      <OptionRow
        flush
        label={needsAsset ? 'Add your first machine' : 'Add another machine'}
        detail="Give it a tag, so that anyone can scan it."
        leading={needsAsset ? <IconTile shape={Factory} /> : DONE}
        onPress={() => navigation.navigate('AssetForm')}
      />
      <OptionRow
        flush
        label="Import your spreadsheets"
        detail="Machines first, then parts, people, plans and history."
        leading={<IconTile shape={FileSpreadsheet} />}
        onPress={() => navigation.navigate('Import', {kind: 'assets'})}
      />
      <WhoAnswers />
      <OptionRow
        flush
        label="Invite your team"
        detail="Operators report problems, and technicians fix them."
        leading={alone ? <IconTile shape={UserPlus} /> : DONE}
        onPress={() => navigation.navigate('Invite')}
      />
    </GlassPanel>
  ) : null;
}
