import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GlassPanel} from '../../../components/ui/Glass';
import {GlyphTile} from '../../../components/ui/Glyph';
import {Check, Factory, UserPlus} from '../../../components/ui/glyphs';
import {OptionRow} from '../../../components/ui/OptionRow';
import {Txt} from '../../../components/ui/Txt';
import {usePersonal} from '../../../data/workspaceHooks';
import {assetsOf} from '../../../sync/lookups';

/** Leads a new manager to a first machine and a first invite, and goes once both are there. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const needsAsset = usePersonal(
    state => state.assets.complete === true && assetsOf(state).length === 0,
  );
  const alone = usePersonal(state => state.directory.people?.length === 1);
  return needsAsset || alone ? (
    <GlassPanel gap="sm">
      <Txt kind="section" heading={2}>
        Get your plant started
      </Txt>
      <OptionRow
        flush
        label={needsAsset ? 'Add your first machine' : 'Add another machine'}
        detail="Give it a tag, so that anyone can scan it."
        leading={
          needsAsset ? <GlyphTile shape={Factory} /> : <GlyphTile shape={Check} tone="green" />
        }
        onPress={() => navigation.navigate('AssetForm')}
      />
      <OptionRow
        flush
        label="Invite your team"
        detail="Operators report problems, and technicians fix them."
        leading={alone ? <GlyphTile shape={UserPlus} /> : <GlyphTile shape={Check} tone="green" />}
        onPress={() => navigation.navigate('Invite')}
      />
    </GlassPanel>
  ) : null;
}
