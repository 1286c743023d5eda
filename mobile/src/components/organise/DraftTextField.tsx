import type { ReactElement } from 'react';
import type { z } from 'zod';
import { TextField } from '../kit/TextField';
import type { TextFieldProps } from '../kit/TextField';

interface DraftTextFieldProps extends TextFieldProps {
  value: string;
  schema: z.ZodType;
  isErrorHidden?: boolean;
}

export function findFieldError(schema: z.ZodType, value: string): string | undefined {
  return schema.safeParse(value).error?.issues[0].message;
}

/** A field whose value lives in the stored draft, valid or not, so it needs no form state. */
export function DraftTextField({
  schema,
  isErrorHidden = false,
  ...fieldProps
}: DraftTextFieldProps): ReactElement {
  const errorMessage = isErrorHidden ? undefined : findFieldError(schema, fieldProps.value);
  return <TextField errorMessage={errorMessage} {...fieldProps} />;
}
