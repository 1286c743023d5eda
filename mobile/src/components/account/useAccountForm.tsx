import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../../text/describeError';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  submitLabel: string;
  onSubmit(values: Values): Promise<void>;
}

interface AccountForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus'
> {
  submitForm(): void;
  /** The submit button with any refusal above it, where the keyboard cannot hide it. */
  footer: ReactElement;
}

export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema),
  });

  const submitValidValues = handleSubmit(values =>
    onSubmit(values).catch((error: unknown) => setError('root', { message: describeError(error) })),
  );

  function submitForm(): void {
    if (!formState.isSubmitting) void submitValidValues();
  }

  const refusal = formState.errors.root?.message;
  const footer = (
    <>
      {refusal !== undefined && <Banner tone="error" message={refusal} />}
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );

  return { control, getValues, setFocus, submitForm, footer };
}
