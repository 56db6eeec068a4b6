import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useReloadWarning} from '@/device/pageAddress';
import {Banner} from '@/components/ui/Banner';
import {Button, type ButtonLook} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {ConfirmSheet, Sheet, type SheetProps} from '@/components/ui/Sheet';
import {FormProblem} from './FormFields';
import {PlantPage, type PlantPageProps} from './PlantPage';
import {useStayOpen} from './unsaved';
import type {Form} from './useForm';

interface Submitting {
  form: Pick<
    Form<unknown>,
    'problem' | 'busy' | 'dirty' | 'restored' | 'submit' | 'discard' | 'focus'
  >;
  submitLabel: string;
  submitLook?: ButtonLook;
}

interface FormPageProps extends Submitting, Omit<PlantPageProps, 'form'> {
  /** Leaving keeps the form's draft, and so asks nothing. */
  keepsDraft?: boolean;
}

function RestoredNote({form}: Pick<Submitting, 'form'>): ReactElement | null {
  return form.restored ? (
    <Banner tone="amber" title="What you entered earlier is not saved yet" />
  ) : null;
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
      {!keepsDraft && <RestoredNote form={form} />}
      {children}
      {leaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here has not been saved."
          onClose={() => setLeaving(undefined)}
          dismiss={{label: 'Keep editing', onPress: () => setLeaving(undefined)}}
          confirm={{
            label: 'Discard',
            look: 'danger',
            onPress() {
              form.discard();
              navigation.dispatch(leaving);
            },
          }}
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
  const unsaved = form.dirty && !form.busy;
  usePreventRemove(unsaved, ask);
  useReloadWarning(form.dirty);
  useStayOpen(form.dirty);
  // On a phone the keyboard would cover the one-tap answers.
  const onShow = useWide() ? form.focus : undefined;
  const buttons: Partial<SheetProps> = leaving
    ? {
        dismiss: {label: 'Keep editing', onPress: () => setLeaving(false)},
        confirm: {
          label: 'Discard',
          look: 'danger',
          onPress() {
            form.discard();
            sheet.onClose();
          },
        },
      }
    : {confirm: {label: submitLabel, look: submitLook, busy: form.busy, onPress: form.submit}};
  return (
    <Sheet
      {...sheet}
      {...buttons}
      onShow={onShow}
      onClose={unsaved ? ask : sheet.onClose}
      warning={leaving ? 'Discard what you entered?' : undefined}
    >
      <FormProblem form={form} />
      <RestoredNote form={form} />
      {children}
    </Sheet>
  );
}
