import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useReloadWarning} from '@/device/pageAddress';
import {Button, type ButtonLook} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {ConfirmSheet, Sheet, type SheetProps} from '@/components/ui/Sheet';
import {FormProblem} from './FormFields';
import {PlantPage, type PlantPageProps} from './PlantPage';
import {useStayOpen} from './unsaved';
import type {Form} from './useForm';

interface Submitting {
  form: Pick<Form<unknown>, 'problem' | 'busy' | 'dirty' | 'submit' | 'focus'>;
  submitLabel: string;
  submitLook?: ButtonLook;
}

interface FormPageProps extends Submitting, Omit<PlantPageProps, 'form'> {
  /** What is typed is kept as a draft, so leaving loses nothing and asks nothing. */
  keepsDraft?: boolean;
}

/** A form that fills the screen, with its submit button pinned at the foot. */
export function FormPage({
  form,
  submitLabel,
  submitLook,
  keepsDraft,
  children,
  ...page
}: FormPageProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const unsaved = form.dirty && !form.busy && !keepsDraft;
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  useReloadWarning(unsaved);
  return (
    <PlantPage
      {...page}
      form
      footer={
        <>
          <FormProblem form={form} />
          <Button
            large
            look={submitLook}
            label={submitLabel}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      {leaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here has not been saved."
          onClose={() => setLeaving(undefined)}
          dismiss={{label: 'Keep editing', onPress: () => setLeaving(undefined)}}
          confirm={{label: 'Discard', look: 'danger', onPress: () => navigation.dispatch(leaving)}}
        />
      )}
    </PlantPage>
  );
}

/** A short form in a sheet. Once something is typed, every way out asks first. */
export function FormSheet({
  form,
  submitLabel,
  submitLook,
  children,
  ...sheet
}: Submitting & SheetProps): ReactElement {
  const [leaving, setLeaving] = useState(false);
  const ask = (): void => setLeaving(true);
  usePreventRemove(form.dirty && !form.busy, ask);
  useReloadWarning(form.dirty);
  useStayOpen(form.dirty);
  // On a phone the keyboard would cover the one-tap answers.
  const onShow = useWide() ? form.focus : undefined;
  const buttons: Partial<SheetProps> = leaving
    ? {
        dismiss: {label: 'Keep editing', onPress: () => setLeaving(false)},
        confirm: {label: 'Discard', look: 'danger', onPress: sheet.onClose},
      }
    : {confirm: {label: submitLabel, look: submitLook, busy: form.busy, onPress: form.submit}};
  return (
    <Sheet
      {...sheet}
      {...buttons}
      onShow={onShow}
      onClose={form.dirty ? ask : sheet.onClose}
      warning={leaving ? 'Discard what you entered?' : undefined}
    >
      <FormProblem form={form} />
      {children}
    </Sheet>
  );
}
