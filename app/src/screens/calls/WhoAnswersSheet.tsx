import {organizationPatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {useChangeOrganization} from '@/data/accountHooks';
import {useDraft} from '@/data/draftHooks';
import {useOrganization} from '@/data/sessionHooks';
import {AnswerFields} from '@/screens/settings/components/AnswerFields';

export function WhoAnswersSheet({onClose}: {onClose(): void}): ReactElement {
  const {techniciansTakeWork, phone} = useOrganization();
  const changeOrganization = useChangeOrganization();
  const form = useForm({
    initial: {techniciansTakeWork, phone: phone ?? ''},
    schema: organizationPatch,
    draft: useDraft('whoAnswers'),
    onSubmit: (_input, {changes}) => changeOrganization(changes),
    onDone: onClose,
    failedTitle: 'Who answers was not saved',
  });
  return (
    <FormSheet title="Who answers a breakdown?" form={form} submitLabel="Save" onClose={onClose}>
      <AnswerFields form={form} />
    </FormSheet>
  );
}
