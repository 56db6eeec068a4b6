import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {Check, Factory, UserPlus} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {AppText} from '@/components/ui/AppText';
import {useStoreSelector} from '@/data/sessionHooks';
import {assetsOf} from '@/sync/lookups';

/** Leads a new manager to a first machine and a first invite, and goes once both are there. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const needsAsset = useStoreSelector(
    state => state.assets.complete === true && assetsOf(state).length === 0,
  );
  const alone = useStoreSelector(state => state.directory.people?.length === 1);
  return needsAsset || alone ? (
    <GlassPanel gap="sm">
      <AppText kind="section" heading={2}>
        Get your plant started
      </AppText>
      <OptionRow
        flush
        label={needsAsset ? 'Add your first machine' : 'Add another machine'}
        detail="Give it a tag, so that anyone can scan it."
        leading={
          needsAsset ? <IconTile shape={Factory} /> : <IconTile shape={Check} tone="green" />
        }
        onPress={() => navigation.navigate('AssetForm')}
      />
      <OptionRow
        flush
        label="Invite your team"
        detail="Operators report problems, and technicians fix them."
        leading={alone ? <IconTile shape={UserPlus} /> : <IconTile shape={Check} tone="green" />}
        onPress={() => navigation.navigate('Invite')}
      />
    </GlassPanel>
  ) : null;
}
