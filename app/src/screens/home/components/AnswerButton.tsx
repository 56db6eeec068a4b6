import {type Actor, isCall, mayAnswer, mayDo, type OrderRow} from '@mmt/domain';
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
  const type = answerTo(order, useMe());
  return type ? (
    <Button
      {...ANSWERS[type]}
      look={isCall(order) ? 'primary' : 'tinted'}
      large={isCall(order)}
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
