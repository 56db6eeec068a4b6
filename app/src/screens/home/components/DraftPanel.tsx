import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {Pencil} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {useStoreSelector} from '@/data/sessionHooks';
import {draftFor} from '@/screens/orders/requestDrafts';

/** Reminds someone who was called away that they never submitted their request. */
export function DraftPanel(): ReactElement | null {
  const navigation = useNavigation();
  const draft = useStoreSelector(state => draftFor(state));
  return draft ? (
    <GlassPanel>
      <OptionRow
        flush
        label="Finish your request"
        detail={`${draft.title.trim() || 'Your draft'}: not submitted yet`}
        leading={<IconTile shape={Pencil} tone={draft.machineDown ? 'red' : 'amber'} />}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </GlassPanel>
  ) : null;
}
