import {type Actor, isCall, mayAnswer, mayDo, type OrderRow, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Footprints, Wrench} from '@/components/ui/icons';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';

const ANSWERS = {
  take: {label: 'Take this job', icon: Wrench},
  answer: {label: 'On my way', icon: Footprints},
};

export function answerTo(order: OrderRow, actor: Actor): keyof typeof ANSWERS | undefined {
  if (mayDo(order, actor, 'take')) {
    return 'take';
  }
  return mayAnswer(order, actor) ? 'answer' : undefined;
}

/** Takes or answers an order, and opens it. */
export function AnswerButton({order}: {order: OrderRow}): ReactElement | null {
  const navigation = useNavigation();
  const submit = useSubmit();
  const {busy, run} = useAsyncAction();
  const me = useMe();
  const type = answerTo(order, me);
  const leaving = type === 'take' && order.handedOver && stands(order, me, 'assignee');
  const urgent = isCall(order) && !leaving;
  return type ? (
    <Button
      label={leaving ? 'Take it back' : ANSWERS[type].label}
      icon={ANSWERS[type].icon}
      look={urgent ? 'primary' : 'tinted'}
      large={urgent}
      busy={busy}
      onPress={() =>
        run('That did not go through', async () => {
          await submit(order.id, {type, body: {}});
          navigation.navigate('Order', {id: order.id});
        })
      }
    />
  ) : null;
}
