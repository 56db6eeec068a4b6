import type {Asset} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/ui/Buttons';
import {Plus} from '../../components/ui/glyphs';
import {Section} from '../../components/ui/Section';
import {Txt} from '../../components/ui/Txt';
import {PlanStack} from './components/PlanRows';
import {usePlans} from './planHooks';

/** One machine's plans, as a section of its page. */
export function AssetPlans({asset}: {asset: Asset}): ReactElement {
  const navigation = useNavigation();
  const add = (): void => navigation.navigate('PlanForm', {assetId: asset.id});
  return (
    <Section
      ruled
      title="Preventive plans"
      action={
        asset.status !== 'archived' && (
          <Button look="link" label="Add plan" glyph={Plus} onPress={add} />
        )
      }
    >
      <PlanStack
        {...usePlans({assetId: asset.id})}
        empty={<Txt quiet>This machine has no plans.</Txt>}
      />
    </Section>
  );
}
