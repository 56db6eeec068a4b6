import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {Pencil} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {useLatestRequestDraft} from '@/data/draftHooks';

/** Reminds someone who was called away that they never submitted their request. */
export function DraftPanel(): ReactElement | null {
  const navigation = useNavigation();
  const draft = useLatestRequestDraft();
  return draft ? (
    <GlassPanel>
      <OptionRow
        flush
        label="Finish your request"
        detail={`${draft.title.trim() || 'Your draft'}: not submitted yet`}
        leading={<IconTile shape={Pencil} tone={draft.machineDown ? 'red' : 'amber'} />}
        onPress={() =>
          navigation.navigate('NewRequest', {
            assetId: draft.assetId || undefined,
            followsId: draft.followsId,
          })
        }
      />
    </GlassPanel>
  ) : null;
}
