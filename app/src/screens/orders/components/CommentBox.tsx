import {commentInput} from '@mmt/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FormProblem, FormText} from '@/components/plant/FormFields';
import {missingName, ReporterField} from '@/components/plant/ReporterField';
import {type Form, useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {Send} from '@/components/ui/icons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useOnChange} from '@/components/ui/useOnChange';
import {useCommentDraft, useHasDraft, useRecent} from '@/data/draftHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {newId} from '@/device/ids';

type CommentForm = Form<{text: string; reporterName: string}>;

function useCommentForm(orderId: string, onDone?: () => void): CommentForm {
  const submit = useSubmit();
  const {shared} = useMe();
  const [, rememberName] = useRecent('recentNames');
  return useForm({
    initial: {text: '', reporterName: ''},
    draft: useCommentDraft(orderId),
    schema: commentInput,
    check: ({reporterName}) => (shared ? {reporterName: missingName(reporterName)} : {}),
    async onSubmit(comment) {
      await submit(orderId, {type: 'comment', body: {...comment, id: newId()}});
      rememberName(comment.reporterName);
    },
    onDone,
    failedTitle: 'The comment was not sent',
  });
}

function CommentFields({form}: {form: CommentForm}): ReactElement {
  return (
    <>
      <FormText
        form={form}
        name="text"
        label="Comment"
        placeholder="Write to the people on this order"
        multiline
        style={styles.box}
      />
      {useMe().shared && form.values.text !== '' && <ReporterField form={form} />}
      <FormProblem form={form} />
    </>
  );
}

function CommentEditor({orderId}: {orderId: string}): ReactElement {
  const form = useCommentForm(orderId);
  const kept = useHasDraft('comment', orderId);
  // Its draft can be sent or discarded from here, from a sheet or from another tab.
  useOnChange(kept, () => !kept && form.reset());
  return (
    <Column gap="sm">
      <CommentFields form={form} />
      {form.values.text !== '' && (
        <Button
          keepsKeyboard
          look="tinted"
          label="Send comment"
          icon={Send}
          onPress={form.submit}
        />
      )}
    </Column>
  );
}

// React 19.2 never renews a `useEffectEvent` in the very component that `memo` is given.
export const CommentBox = memo((props: {orderId: string}): ReactElement => (
  <CommentEditor {...props} />
));

interface UnsentCommentSheetProps {
  orderId: string;
  /** The comment was sent or discarded. */
  onSettled(): void;
  onClose(): void;
}

export function UnsentCommentSheet({
  orderId,
  onSettled,
  onClose,
}: UnsentCommentSheetProps): ReactElement {
  const form = useCommentForm(orderId, onSettled);
  function discard(): void {
    form.discard();
    onSettled();
  }
  return (
    <ConfirmSheet
      title="Send your comment first?"
      message="A finished order takes no more comments."
      onClose={onClose}
      dismiss={{label: 'Discard it', final: true, onPress: discard}}
      confirm={{label: 'Send it', busy: form.busy, onPress: form.submit}}
    >
      <CommentFields form={form} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({box: {minHeight: 68}});
