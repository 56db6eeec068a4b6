import type {Asset} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Plus} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {PlanStack} from './components/PlanRows';
import {usePlans} from '@/data/planHooks';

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
          <Button look="link" label="Add plan" icon={Plus} onPress={add} />
        )
      }
    >
      <PlanStack
        {...usePlans({assetId: asset.id})}
        empty={<AppText quiet>This machine has no plans.</AppText>}
      />
    </Section>
  );
}
