import { type } from '@rental/domain/values';
import type { ArkError, ArkErrors } from 'arktype';
import type { TFunction } from 'i18next';
import {
  get,
  set,
  useForm,
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** While a form is being filled in, null stands for a number, date or choice that is still empty. */
export type FormValues<Output> = { [Field in keyof Output]: FormValue<Output[Field]> };
type FormValue<Value> = Value extends string[] ? Value : Value extends object ? FormValues<Value> : Value | null;
export type FormControl<Output extends FieldValues> = Control<FormValues<Output>, unknown, Output>;
export type Form<Output extends FieldValues> = UseFormReturn<FormValues<Output>, unknown, Output>;

function describeIssue(issue: ArkError, t: TFunction): FieldError {
  if (issue.code === 'required' || issue.data === null || issue.data === '') {
    return { type: 'required', message: t('common.validation.required') };
  }
  switch (issue.code) {
    case 'min':
    case 'max':
    case 'minLength':
    case 'maxLength':
      return { type: issue.code, message: t(`common.validation.${issue.code}`, { limit: String(issue.rule) }) };
    default:
      return { type: 'invalid', message: t('common.validation.invalid') };
  }
}

/** A form that validates with the same schema as the server, on blur and on submit. */
export function useSchemaForm<Output extends FieldValues>(
  schema: { (values: unknown): unknown; infer: Output },
  defaultValues: NoInfer<DefaultValues<FormValues<Output>>>,
): Form<Output> {
  const { t } = useTranslation();

  function convertErrors({ issues }: ArkErrors): FieldErrors<FormValues<Output>> {
    const errors = {};
    for (const issue of issues) {
      const path = issue.path.join('.');
      set(errors, path, get(errors, path) ?? describeIssue(issue, t));
    }
    return errors;
  }

  return useForm<FormValues<Output>, unknown, Output>({
    mode: 'onTouched',
    defaultValues,
    resolver(values) {
      const result = schema(values);
      // A schema returns either its errors or its output.
      return result instanceof type.errors
        ? { values: {}, errors: convertErrors(result) }
        : { values: result as Output, errors: {} };
    },
  });
}
