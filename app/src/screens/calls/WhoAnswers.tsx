import {type ReactElement, useState} from 'react';
import {IconTile} from '@/components/ui/AppIcon';
import {Bell, Check} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {OptionRow} from '@/components/ui/OptionRow';
import {useOrganization} from '@/data/sessionHooks';

const WhoAnswersSheet = lazyComponent(
  async () => (await import('./WhoAnswersSheet')).WhoAnswersSheet,
  Nothing,
);

/** One of a new plant's first steps. */
export function WhoAnswers(): ReactElement {
  const {techniciansTakeWork, phone} = useOrganization();
  const [asking, setAsking] = useState(false);
  const answered = techniciansTakeWork || phone;
  return (
    <>
      <OptionRow
        flush
        label="Who answers a breakdown?"
        detail={
          techniciansTakeWork
            ? 'Technicians on shift take it themselves.'
            : 'A manager, unless you let technicians on shift take it.'
        }
        leading={answered ? <IconTile shape={Check} tone="green" /> : <IconTile shape={Bell} />}
        onPress={() => setAsking(true)}
      />
      {asking && <WhoAnswersSheet onClose={() => setAsking(false)} />}
    </>
  );
}
