import {LIMITS, type RaiseInput, raiseInput} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import type {RequestDraft} from '@/redux/draftsSlice';
import {GlassPanel} from '@/components/ui/Glass';
import {MachineField} from './MachineField';
import {PhotoField, STILL_PREPARING} from './photos/PhotoField';
import {DetailFields, ProblemFields} from './RequestFields';
import {type Form, useForm} from './useForm';

export interface RequestForm extends Form<RequestDraft> {
  setPreparing(preparing: boolean): void;
}

export function useRequestForm(
  initial: RequestDraft,
  onSubmit: (input: RaiseInput) => Promise<unknown>,
): RequestForm {
  const [preparing, setPreparing] = useState(false);
  const check = (): Record<string, string> => (preparing ? {photoIds: STILL_PREPARING} : {});
  return {...useForm({initial, schema: raiseInput, check, onSubmit}), setPreparing};
}

interface RequestSectionsProps {
  form: RequestForm;
  onScan?(): void;
  onPhotoRemoved?(id: string): void;
}

/** All that a request needs comes first, so that on a phone it takes no scrolling. */
export function RequestSections({
  form,
  onScan,
  onPhotoRemoved,
}: RequestSectionsProps): ReactElement {
  return (
    <>
      <GlassPanel gap="sm">
        <MachineField
          ref={form.anchor('assetId')}
          assetId={form.values.assetId}
          error={form.errors.assetId}
          onChange={id => form.set('assetId', id)}
          onScan={onScan}
        />
        <ProblemFields form={form} />
        <PhotoField
          label="Photos"
          ids={form.values.photoIds}
          most={LIMITS.photosPerKind}
          error={form.errors.photoIds}
          onChange={ids => form.set('photoIds', ids)}
          onBusy={form.setPreparing}
          onRemoved={onPhotoRemoved}
        />
      </GlassPanel>
      <GlassPanel>
        <DetailFields form={form} />
      </GlassPanel>
    </>
  );
}
