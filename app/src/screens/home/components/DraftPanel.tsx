import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GlassPanel} from '../../../components/ui/Glass';
import {GlyphTile} from '../../../components/ui/Glyph';
import {Pencil} from '../../../components/ui/glyphs';
import {OptionRow} from '../../../components/ui/OptionRow';
import {usePersonal} from '../../../data/workspaceHooks';
import {draftFor} from '../../orders/requestDrafts';

/** Reminds someone who was called away that they never submitted their request. */
export function DraftPanel(): ReactElement | null {
  const navigation = useNavigation();
  const draft = usePersonal(state => draftFor(state));
  return draft ? (
    <GlassPanel>
      <OptionRow
        flush
        label="Finish your request"
        detail={`${draft.title.trim() || 'Your draft'}: not submitted yet`}
        leading={<GlyphTile shape={Pencil} tone={draft.machineDown ? 'red' : 'amber'} />}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </GlassPanel>
  ) : null;
}
