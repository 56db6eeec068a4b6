import {commentInput, mayComment} from '@mmt/domain';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormProblem, FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {CircleDot, MessageSquare, Pencil, Send} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {useNameOf} from '@/data/directoryHooks';
import {useMe, useMoney, useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {draftChanged} from '@/redux/draftsSlice';
import type {ShownOrder} from '@/sync/replay';
import {STATUS_TONES} from '@/theme/statusTones';
import {colors, radii, space} from '@/theme/tokens';
import {type Moment, timelineOf} from '@/screens/orders/timeline';

const FIRST_SHOWN = 25;

function CommentBox({orderId}: {orderId: string}): ReactElement {
  const {queue, store} = useUserSession();
  const draftKey = `comment:${orderId}` as const;
  const [draft = ''] = useState(() => store.getState().drafts[draftKey]);
  const form = useForm({
    initial: {text: draft},
    schema: commentInput,
    async onSubmit({text}) {
      await queue.submit(orderId, {type: 'comment', body: {id: newId(), text}});
      form.reset({text: ''});
    },
  });
  const {text} = form.values;
  useEffect(() => {
    if (text !== (store.getState().drafts[draftKey] ?? '')) {
      store.dispatch(draftChanged(draftKey, text || undefined));
    }
  }, [store, draftKey, text]);
  return (
    <Column gap="sm">
      <FormText
        form={form}
        name="text"
        label="Comment"
        placeholder="Write to the people on this order"
        multiline
        style={styles.box}
      />
      <FormProblem form={form} />
      {text !== '' && (
        <Button look="tinted" label="Send comment" icon={Send} onPress={form.submit} />
      )}
    </Column>
  );
}

function MomentRow({moment, last}: {moment: Moment; last: boolean}): ReactElement {
  const {status, quote} = moment;
  const shape = status ? CircleDot : quote ? MessageSquare : Pencil;
  return (
    <Row gap="md" style={styles.moment}>
      <View style={styles.rail}>
        <IconTile
          shape={shape}
          tone={status ? STATUS_TONES[status] : quote ? 'blue' : 'grey'}
          size={32}
        />
        {!last && <View style={styles.thread} />}
      </View>
      <Column gap="xs" fill style={!last && styles.words}>
        <AppText kind="small">{moment.sentence}</AppText>
        {quote ? (
          <AppText selectable style={styles.quote}>
            {quote}
          </AppText>
        ) : null}
        <AppText kind="meta" quiet>
          {moment.when}
        </AppText>
      </Column>
    </Row>
  );
}

export function TimelineSection({order}: {order: ShownOrder}): ReactElement {
  const [all, setAll] = useState(false);
  const moments = timelineOf(order, {nameOf: useNameOf(), money: useMoney()});
  const shown = all ? moments : moments.slice(0, FIRST_SHOWN);
  return (
    <Section ruled title="Timeline">
      {mayComment(order, useMe()) && <CommentBox orderId={order.id} />}
      <View testID="timeline">
        {shown.map((moment, index) => (
          <MomentRow key={moment.step} moment={moment} last={index === shown.length - 1} />
        ))}
      </View>
      {shown.length < moments.length && (
        <Button
          look="link"
          label={`Show ${moments.length - shown.length} earlier`}
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 68},
  moment: {alignItems: 'stretch'},
  rail: {alignItems: 'center'},
  thread: {flex: 1, width: 2, backgroundColor: colors.hairline},
  words: {paddingBottom: space.lg},
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
});
