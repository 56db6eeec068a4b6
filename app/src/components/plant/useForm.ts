import {type FormikErrors, useFormik} from 'formik';
import {startTransition, useEffect, useEffectEvent, useRef, useState} from 'react';
import {failureOf, failureText} from '@/data/failures';
import {showToast} from '@/components/ui/toasts';
import {useOnChange} from '@/components/ui/useOnChange';
import type {DraftSlot} from '@/data/draftHooks';
import {changesOf, editsOf, type FormRules, inputOf, type Messages, messagesOf} from './formValues';
import {useOutcome} from './useOutcome';

export interface Submission<Values, Input> {
  /** Only what was changed here. An edit sends this, so it never undoes someone else's. */
  changes: Partial<Input>;
  values: Values;
}

export interface FormSetup<Values, Input, Result> extends FormRules<Values, Input> {
  /** Named as the schema names them, so that each message finds its field. It is read once. */
  initial: Values;
  /** Keeps what is typed until it is saved or discarded, for when the form is next opened. */
  draft?: NoInfer<DraftSlot<Values>>;
  /** Only writes. What it throws is shown at its field, or else beside the submit button. */
  onSubmit(input: Input, submission: Submission<Values, Input>): Promise<Result>;
  /** Navigates or closes. It waits while the form is covered, and is dropped if it was closed. */
  onDone?(result: Result): void;
  /** The title of a toast for success. */
  savedTitle?: string;
  /** The title of the toast for a failure that comes after the form was left. */
  failedTitle?: string;
}

export interface Form<Values> {
  values: Values;
  errors: Messages;
  /** A failure that belongs to no field. */
  problem?: string;
  busy: boolean;
  dirty: boolean;
  /** It opened with a draft. */
  restored: boolean;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  /** A function gets the values as they are by then, for work that took a while. */
  setMany(values: Partial<Values> | ((values: Values) => Partial<Values>)): void;
  /** Starts afresh, without the draft. */
  reset(values?: Values): void;
  /** Drops the draft of a form that is about to close. */
  discard(): void;
  submit(): void;
  /** Sets values and submits, for an answer given in one tap. */
  submitWith(values: Partial<Values>): void;
  /** Puts the cursor in the first field. */
  focus(): void;
  /** A ref that lets a failed submit put the cursor in the field. */
  anchor(name: string): (field: {focus(): void} | null) => void;
}

const KEPT = 'What you entered is kept in its form.';

/** A formik form whose submit is always pressable and points at what is wrong. */
export function useForm<Values extends object, Input, Result = unknown>(
  setup: FormSetup<Values, Input, Result>,
): Form<Values> {
  const {draft} = setup;
  const outcome = useOutcome();
  const anchors = useRef(new Map<string, {focus(): void} | null>());
  const submitting = useRef(false);
  /** Nothing has been entered since the last success, so there is nothing to keep. */
  const saved = useRef(false);
  const [tried, setTried] = useState(false);
  const [start, setStart] = useState(() => ({initial: setup.initial, kept: draft?.read()}));

  function pointAt(messages: Messages): void {
    const first = Object.keys(setup.initial).find(name => messages[name]);
    anchors.current.get(first ?? '')?.focus();
  }

  const formik = useFormik<Values>({
    initialValues: {...start.initial, ...start.kept},
    validateOnChange: tried,
    validate: values => messagesOf(setup, values) as FormikErrors<Values>,
    async onSubmit(values, {setErrors, setStatus}) {
      try {
        const changes = changesOf(setup, values, start.initial);
        const result = await setup.onSubmit(inputOf(setup, values) as Input, {changes, values});
        saved.current = true;
        if (!outcome.isClosed()) {
          draft?.write();
        }
        if (setup.savedTitle) {
          showToast({tone: 'success', title: setup.savedTitle});
        }
        await outcome.whenInFront(() => setup.onDone?.(result));
      } catch (error) {
        if (outcome.isClosed()) {
          draft?.write(editsOf(values, start.initial));
        }
        outcome.tellIfAway(setup.failedTitle ?? 'That was not saved', error, draft && KEPT);
        const {fields = {}} = failureOf(error);
        setErrors(fields as FormikErrors<Values>);
        pointAt(fields);
        if (!Object.keys(fields).some(name => name in values)) {
          setStatus(failureText(error));
        }
      }
    },
  });

  const edits = editsOf(formik.values, start.initial);
  const dirty = Object.keys(edits).length > 0;
  useOnChange(edits, () => draft?.write(dirty && !saved.current ? edits : undefined));
  // What is being saved must not be offered for saving again. A failure puts it back.
  const close = useEffectEvent(() => void (submitting.current && draft?.write()));
  useEffect(() => () => close(), []);

  const setMany: Form<Values>['setMany'] = some => {
    saved.current = false;
    void formik.setValues(values => ({
      ...values,
      ...(typeof some === 'function' ? some(values) : some),
    }));
  };

  function submit(): void {
    if (!submitting.current) {
      submitting.current = true;
      pointAt(messagesOf(setup, formik.values));
      // The form is drawn again as soon as it is validated, so nothing waits for this render.
      startTransition(() => {
        setTried(true);
        formik.setStatus(undefined);
        void formik.submitForm().finally(() => (submitting.current = false));
      });
    }
  }

  // `check` also reads what is outside the values, so a message can end without anything typed.
  const checked = useRef<string>(undefined);
  useEffect(() => {
    const messages = JSON.stringify(setup.check?.(formik.values));
    if (messages !== checked.current && tried && !submitting.current) {
      void formik.validateForm();
    }
    checked.current = messages;
  });

  // formik submits the values of the last render, so an answer given in one tap waits for the next.
  const [answers, setAnswers] = useState(0);
  useOnChange(answers, submit);

  return {
    values: formik.values,
    errors: tried ? (formik.errors as Messages) : {},
    problem: formik.status as string | undefined,
    busy: formik.isSubmitting,
    dirty,
    restored: dirty && start.kept !== undefined,
    set(name, value) {
      saved.current = false;
      void formik.setFieldValue(name, value);
    },
    setMany,
    reset(values = start.initial) {
      draft?.write();
      setStart({initial: values, kept: undefined});
      setTried(false);
      formik.resetForm({values});
    },
    discard: () => draft?.write(),
    focus: () => [...anchors.current.values()][0]?.focus(),
    anchor: name => field => void anchors.current.set(name, field),
    submit,
    submitWith(some) {
      setMany(some);
      setAnswers(count => count + 1);
    },
  };
}
