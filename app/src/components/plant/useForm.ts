import {messagesByField} from '@mmt/domain';
import {type FormikErrors, useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {ZodType} from 'zod';
import {failureOf, failureText} from '@/api/ApiClient';

type Messages = Record<string, string | undefined>;

interface FormSetup<Values, Input> {
  /** Named as the schema names them, so that each message finds its field. */
  initial: Values;
  /** The schema that the server also uses. */
  schema: ZodType<Input>;
  /** Turns what was typed into what the schema expects. Without it, they are the same. */
  toInput?(values: Values): unknown;
  /** Rules that the schema cannot see. */
  check?(values: Values): Messages;
  /** What it throws is shown at its field, or else beside the submit button. */
  onSubmit(input: Input, values: Values): Promise<unknown>;
}

export interface Form<Values> {
  values: Values;
  errors: Messages;
  /** A failure that belongs to no field. */
  problem?: string;
  busy: boolean;
  dirty: boolean;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  setMany(values: Partial<Values>): void;
  reset(values?: Values): void;
  submit(): void;
  /** Sets values and submits, for an answer given in one tap. */
  submitWith(values: Partial<Values>): void;
  /** Puts the cursor in the first field. */
  focus(): void;
  /** A ref that lets a failed submit put the cursor in the field. */
  anchor(name: string): (field: {focus(): void} | null) => void;
}

/** A formik form whose submit is always pressable and points at what is wrong. */
export function useForm<Values extends object, Input>(
  setup: FormSetup<Values, Input>,
): Form<Values> {
  const anchors = useRef(new Map<string, {focus(): void} | null>());
  const submitting = useRef(false);
  const parse = (values: Values): ReturnType<ZodType<Input>['safeParse']> =>
    setup.schema.safeParse(setup.toInput?.(values) ?? values);

  function messagesFor(values: Values): Messages {
    const {error} = parse(values);
    const all = {...(error && messagesByField(error)), ...setup.check?.(values)};
    return Object.fromEntries(Object.entries(all).filter(([, message]) => message));
  }

  function pointAt(messages: Messages): void {
    const first = Object.keys(setup.initial).find(name => messages[name]);
    anchors.current.get(first ?? '')?.focus();
  }

  const formik = useFormik<Values>({
    initialValues: setup.initial,
    validate: values => messagesFor(values) as FormikErrors<Values>,
    async onSubmit(values, {setErrors, setStatus}) {
      try {
        await setup.onSubmit(parse(values).data as Input, values);
      } catch (error) {
        const {fields = {}} = failureOf(error);
        setErrors(fields as FormikErrors<Values>);
        pointAt(fields);
        if (!Object.keys(fields).some(name => name in values)) {
          setStatus(failureText(error));
        }
      }
    },
  });

  const setMany = (some: Partial<Values>): void =>
    void formik.setValues(values => ({...values, ...some}));

  function submit(): void {
    if (!submitting.current) {
      submitting.current = true;
      formik.setStatus(undefined);
      pointAt(messagesFor(formik.values));
      void formik.submitForm().finally(() => (submitting.current = false));
    }
  }

  // formik submits the values of the last render, so an answer given in one tap waits for the next.
  const [answers, setAnswers] = useState(0);
  const submitAnswer = useEffectEvent(submit);
  useEffect(() => (answers > 0 ? submitAnswer() : undefined), [answers]);

  return {
    values: formik.values,
    errors: formik.submitCount > 0 ? (formik.errors as Messages) : {},
    problem: formik.status as string | undefined,
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    set: (name, value) => void formik.setFieldValue(name, value),
    setMany,
    reset: values => formik.resetForm(values && {values}),
    focus: () => [...anchors.current.values()][0]?.focus(),
    anchor: name => field => void anchors.current.set(name, field),
    submit,
    submitWith(some) {
      setMany(some);
      setAnswers(count => count + 1);
    },
  };
}
