import type {Profile} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {Mail} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {useAnswerInvite} from '@/data/accountHooks';
import {useQueued} from '@/data/queueHooks';
import {useOrganization, useProfile} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';

const ConfirmAction = lazyComponent(
  async () => (await import('@/components/plant/ConfirmAction')).ConfirmAction,
  Nothing,
);

function InviteBanner({id, orgName, role}: Profile['invites'][number]): ReactElement {
  const {name} = useOrganization();
  const answerInvite = useAnswerInvite();
  const unsent = useQueued().length;
  const declining = useAsyncAction();
  const [moving, setMoving] = useState(false);

  async function move(): Promise<void> {
    if (unsent > 0) {
      throw new Error('Send or discard your unsent changes first, under Sync.');
    }
    await answerInvite({id, answer: 'accept'});
  }

  return (
    <Banner
      tone="blue"
      icon={Mail}
      title={`${orgName} has invited you`}
      message={`You can move there as a ${role}, and leave ${name}.`}
    >
      <Row wrap>
        <Button label="Move there" onPress={() => setMoving(true)} />
        <Button
          look="white"
          label="Decline invite"
          busy={declining.busy}
          onPress={() =>
            declining.run('Could not decline', () => answerInvite({id, answer: 'decline'}))
          }
        />
      </Row>
      {moving && (
        <ConfirmAction
          title={`Move to ${orgName}?`}
          message={`You lose access to ${name}. What you did there stays in its history, under your name.`}
          label="Move"
          call={move}
          onClose={() => setMoving(false)}
        />
      )}
    </Banner>
  );
}

/** Other plants' invites to someone who already belongs to one. */
export function PendingInvites(): ReactElement {
  return (
    <>
      {useProfile()?.invites.map(invite => (
        <InviteBanner key={invite.id} {...invite} />
      ))}
    </>
  );
}
