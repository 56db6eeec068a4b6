import {LIMITS, type RaiseInput, raiseInput} from '@mmt/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {GlassPanel} from '@/components/ui/Glass';
import {type RequestDraft, requestDraftOf} from '@/data/requestDrafts';
import {useMe} from '@/data/sessionHooks';
import {MachineField} from './MachineField';
import {PhotoField, STILL_PREPARING} from './photos/PhotoField';
import {asksForName, missingName, ReporterField} from './ReporterField';
import {DetailFields, MachineDownField, TitleField} from './RequestFields';
import {type Form, type FormSetup, useForm} from './useForm';

export interface RequestForm extends Form<RequestDraft> {
  setPreparing(preparing: boolean): void;
}

type RequestSetup<Result> = FormSetup<RequestDraft, RaiseInput, Result>;

export function useRequestForm<Result>(
  initial: Partial<RaiseInput>,
  onSubmit: RequestSetup<Result>['onSubmit'],
  options?: Pick<RequestSetup<Result>, 'draft' | 'onDone'>,
): RequestForm {
  const me = useMe();
  const [preparing, setPreparing] = useState(false);
  const form = useForm({
    ...options,
    initial: requestDraftOf(initial),
    schema: raiseInput,
    toInput: values => ({...values, followsId: values.followsId || undefined}),
    check: ({reporterName}) => ({
      ...(asksForName(me) && {reporterName: missingName(reporterName)}),
      ...(preparing && {photoIds: STILL_PREPARING}),
    }),
    onSubmit,
    failedTitle: 'The request was not submitted',
  });
  return {...form, setPreparing};
}

interface RequestSectionsProps {
  form: RequestForm;
  onMachine?(assetId: string): void;
  onScan?(): void;
  /** A further switch, under "Machine is down". */
  children?: ReactNode;
}

/** All that a request needs comes first, so that on a phone it takes no scrolling. */
export function RequestSections({
  form,
  onMachine = id => form.set('assetId', id),
  onScan,
  children,
}: RequestSectionsProps): ReactElement {
  const me = useMe();
  return (
    <>
      <GlassPanel gap="sm">
        <MachineField
          ref={form.anchor('assetId')}
          assetId={form.values.assetId}
          error={form.errors.assetId}
          onChange={onMachine}
          onScan={onScan}
        />
        <TitleField form={form} />
        {asksForName(me) && <ReporterField form={form} />}
        <MachineDownField form={form} />
        {children}
        <PhotoField
          form={form}
          label="Photos"
          most={LIMITS.photosPerKind}
          onBusy={form.setPreparing}
        />
      </GlassPanel>
      <GlassPanel>
        <DetailFields form={form} />
      </GlassPanel>
    </>
  );
}
