import { zodResolver } from '@hookform/resolvers/zod';
import { CareError } from '@household-care/core/model';
import { useRef, type ReactNode } from 'react';
import {
  get,
  useController,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { errorText } from '@/i18n';
import { Field, type FieldProps } from './field';
import { toast } from './toast';

/** A form checked by a zod schema whose messages are error codes. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: () => 'invalid' }),
    defaultValues,
  });

  const saving = useRef(false);

  /** A refusal goes beside its field if the form has one, or else into a toast. What was typed stays. */
  const submit = (save: (values: Output) => unknown) => () =>
    void form.handleSubmit(async (values) => {
      // A double tap or a second Enter arrives before the button has turned busy.
      if (saving.current) return;
      saving.current = true;
      try {
        await save(values);
      } catch (error) {
        if (!(
          error instanceof CareError &&
          error.field &&
          get(form.getValues(), error.field) !== undefined
        )) {
          return toast.error(error);
        }
        form.setError(error.field as FieldPath<Input>, { message: error.code }, { shouldFocus: true });
      } finally {
        saving.current = false;
      }
    })();

  return { ...form, submit, dirty: form.formState.isDirty, busy: form.formState.isSubmitting };
}

interface Binding<Input extends FieldValues, Output, Name> {
  form: Pick<UseFormReturn<Input, unknown, Output>, 'control'>;
  name: Name;
}

function useBinding<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
}: Binding<Input, Output, Name>) {
  useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error && errorText(fieldState.error.message ?? 'invalid') };
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Binding<Input, Output, FieldPath<Input>> & Omit<FieldProps, 'value' | 'onChange'>) {
  const { ref, value, onChange, onBlur, error } = useBinding({ form, name });
  return <Field {...{ ref, onChange, onBlur, error }} value={value ?? ''} {...props} />;
}

/** Binds any other input: they all take `value`, `onChange` and `error`. */
export function Bound<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  children,
  ...binding
}: Binding<Input, Output, Name> & {
  children: (input: {
    value: FieldPathValue<Input, Name>;
    onChange: (value: FieldPathValue<Input, Name>) => void;
    error?: string;
  }) => ReactNode;
}) {
  const { value, onChange, error } = useBinding(binding);
  return children({ value, onChange, error });
}
