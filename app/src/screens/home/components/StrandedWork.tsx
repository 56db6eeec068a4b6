import type {Overview} from '@mmt/domain';
import type {ReactElement} from 'react';
import {useGoToSection} from '@/components/plant/routing';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {Users} from '@/components/ui/icons';
import {counted} from '@/format/words';
import {useOpenList} from '@/screens/orderList/useOpenList';

export function StrandedWork({stranded, strandedPlans}: Overview): ReactElement | null {
  const goToSection = useGoToSection();
  const openList = useOpenList();
  return stranded + strandedPlans > 0 ? (
    <Banner
      tone="amber"
      icon={Users}
      title="Work needs reassigning"
      message="It is with someone who can no longer take it."
    >
      <Row wrap>
        {stranded > 0 && (
          <Button
            look="white"
            label={counted(stranded, 'order')}
            onPress={() => openList({stranded: true})}
          />
        )}
        {strandedPlans > 0 && (
          <Button
            look="white"
            label={counted(strandedPlans, 'plan')}
            onPress={() => goToSection('Plans')}
          />
        )}
      </Row>
    </Banner>
  ) : null;
}
