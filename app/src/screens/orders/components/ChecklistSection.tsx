import {mayAttend} from '@mmt/domain';
import type {ReactElement} from 'react';
import {failureText} from '@/api/ApiClient';
import {Column} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {useMe, useUserSession} from '@/data/sessionHooks';
import type {ShownOrder} from '@/sync/replay';

export function ChecklistSection({order}: {order: ShownOrder}): ReactElement | null {
  const {queue} = useUserSession();
  const locked = !mayAttend(order, useMe());
  const {checklist} = order;
  const tick = (index: number, done: boolean): Promise<void> =>
    queue
      .submit(order.id, {type: 'tick', body: {index, done}})
      .catch(error =>
        showToast({tone: 'error', title: 'The tick was not saved', message: failureText(error)}),
      );
  return checklist.length === 0 ? null : (
    <Section
      ruled
      title={`Checklist (${checklist.filter(item => item.done).length} of ${checklist.length})`}
    >
      <Column gap="xs">
        {checklist.map(({text, done}, index) => (
          <OptionRow
            key={index}
            flush
            label={text}
            checked={done}
            disabled={locked}
            onPress={() => tick(index, !done)}
          />
        ))}
      </Column>
    </Section>
  );
}
