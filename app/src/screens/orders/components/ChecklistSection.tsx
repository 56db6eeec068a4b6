import {LIMITS, mayAttend} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {failureText} from '@/data/failures';
import type {ShownOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {textWidth} from '@/theme/tokens';

const SKIP_REASONS = ['Does not apply', 'No access', 'Part or tool missing'];

export function ChecklistSection({
  order,
  ruled,
}: {
  order: ShownOrder;
  ruled?: boolean;
}): ReactElement | null {
  const submit = useSubmit();
  const me = useMe();
  const [skipping, setSkipping] = useState<number>();
  const locked = !mayAttend(order, me);
  const {checklist} = order;
  const tick = (index: number, done: boolean): Promise<void> =>
    submit(order.id, {type: 'tick', body: {index, done}}).catch(error =>
      showToast({tone: 'error', title: 'The tick was not saved', message: failureText(error)}),
    );
  return checklist.length === 0 ? null : (
    <Section ruled={ruled} title={`Checklist (${order.checklistDone} of ${checklist.length})`}>
      <Column gap="xs">
        {checklist.map(({text, done, skipReason}, index) => (
          <Row key={index} gap="md">
            <Column fill>
              <OptionRow
                flush
                label={text}
                detail={skipReason && `Skipped: ${skipReason}`}
                checked={done}
                disabled={locked}
                onPress={() => tick(index, !done)}
              />
            </Column>
            {me.settings.requireChecklist && !locked && (
              <Column style={styles.skip}>
                {!done && !skipReason && (
                  <Button
                    look="link"
                    label="Skip"
                    aria-label={`Skip ${text}`}
                    onPress={() => setSkipping(index)}
                  />
                )}
              </Column>
            )}
          </Row>
        ))}
      </Column>
      {skipping !== undefined && (
        <NoteSheet
          title="Skip this item"
          label="Why is it skipped?"
          hint={checklist[skipping]?.text}
          submitLabel="Skip it"
          most={LIMITS.reason}
          quickNotes={SKIP_REASONS}
          onSave={reason =>
            submit(order.id, {type: 'tick', body: {index: skipping, done: false, reason}})
          }
          onClose={() => setSkipping(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({skip: {minWidth: textWidth(48)}});
