import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {changeTitle, useQueued} from '@/data/queueHooks';
import {listed} from '@/format/words';

/** Leads to whatever this person entered on an order that did not take it. */
export function NotSentBanner({orderId}: {orderId: string}): ReactElement | undefined {
  const navigation = useNavigation();
  const refused = useQueued(orderId).filter(entry => entry.state === 'refused' && !entry.blockedBy);
  const latest = refused.at(-1);
  return (
    latest && (
      <Banner
        tone="red"
        title={`Not sent: ${listed(refused.map(entry => changeTitle(entry.change)))}`}
        message={latest.reason}
      >
        <Button look="white" label="Review" onPress={() => navigation.navigate('Sync')} />
      </Banner>
    )
  );
}
