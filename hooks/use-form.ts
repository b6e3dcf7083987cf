import { type FormikErrors, type FormikValues, getIn, setIn, useFormik } from 'formik';
import { t } from 'i18next';
import type { z } from 'zod';

import { type Action, useAction } from '@/hooks/use-action';

export type TextBinding = {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export type Form<Input, Output> = Omit<Action, 'run'> & {
  values: Input;
  /** What the fields say at this moment, or null while any is invalid. */
  parsed: Output | null;
  isDirty: boolean;
  /** A save was tried, and a field is still invalid. */
  isRefused: boolean;
  set: (path: string, value: unknown) => void;
  setAll: (values: Input) => void;
  problemAt: (path: string) => string | undefined;
  /** The field's problem, once it has been left or a save was tried. */
  errorAt: (path: string) => string | undefined;
  /** Props for a text field. An eager one, which feeds a dose, explains a problem as it is typed. */
  text: (path: string, options?: { isEager: boolean }) => TextBinding;
  submit: () => void;
};

function problemsOf<Input>(error: z.ZodError | undefined): FormikErrors<Input> {
  return (error?.issues ?? []).reduceRight<FormikErrors<Input>>((problems, issue) => {
    const params = issue.code === 'custom' ? issue.params : undefined;
    return setIn(
      problems,
      issue.path.join('.'),
      t(`problems.${issue.message}`, { defaultValue: t('problems.invalid'), ...params }),
    );
  }, {});
}

/** Formik holds the text, and zod turns it into values or problems. */
export function useForm<Input extends FormikValues, Output>({
  initialValues,
  onSubmit,
  schema,
}: {
  initialValues: NoInfer<Input>;
  onSubmit: (value: Output) => Promise<unknown>;
  schema: z.ZodType<Output, Input>;
}): Form<Input, Output> {
  const { hasFailed, isBusy, run } = useAction();
  const formik = useFormik<Input>({
    initialValues,
    onSubmit: (values) => run(() => onSubmit(schema.parse(values))),
    validate: (values) => problemsOf(schema.safeParse(values).error),
    // Formik validates a tick late. Parsing below keeps figures and problems in step with the text.
    validateOnBlur: false,
    validateOnChange: false,
  });
  const result = schema.safeParse(formik.values);
  const problems = problemsOf<Input>(result.error);

  const set = (path: string, value: unknown): void => void formik.setFieldValue(path, value);
  const problemAt = (path: string): string | undefined => getIn(problems, path);
  const errorAt = (path: string): string | undefined =>
    formik.submitCount > 0 || getIn(formik.touched, path) ? problemAt(path) : undefined;

  return {
    hasFailed,
    isBusy: isBusy || formik.isSubmitting,
    values: formik.values,
    parsed: result.data ?? null,
    isDirty: formik.dirty,
    isRefused: formik.submitCount > 0 && !result.success,
    set,
    setAll: (values) => void formik.setValues(values),
    problemAt,
    errorAt,
    text(path, options) {
      const value: string = getIn(formik.values, path);
      return {
        value,
        error: options?.isEager && value !== '' ? problemAt(path) : errorAt(path),
        onChangeText: (text) => set(path, text),
        // Passing through an empty field is not a mistake yet.
        onBlur: () => void (value !== '' && formik.setFieldTouched(path)),
      };
    },
    submit: () => void formik.submitForm(),
  };
}
