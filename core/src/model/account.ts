import { z } from 'zod';
import { LIMITS } from './limits';
import { addNormalization, createTextSchema } from './text';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'That e-mail address is too long', abort: true })
  .regex(z.regexes.email, 'Enter an e-mail address, like name@example.com');

const passwordSchema = addNormalization(z.string(), LIMITS.maxPasswordLength).max(
  LIMITS.maxPasswordLength,
  `Use at most ${LIMITS.maxPasswordLength} characters`,
);

const newPasswordSchema = passwordSchema.min(
  LIMITS.minPasswordLength,
  `Use at least ${LIMITS.minPasswordLength} characters`,
);

export const loginInputSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const registerInputSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: createTextSchema(1, LIMITS.maxDisplayNameLength),
});
export type RegisterInput = z.infer<typeof registerInputSchema>;

export const resetRequestInputSchema = z.object({ email: emailSchema });
export type ResetRequestInput = z.infer<typeof resetRequestInputSchema>;

export const RESET_CODE_LENGTH = 8;

export const passwordResetInputSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail`,
    ),
  password: newPasswordSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;

export interface Account {
  id: string;
  email: string;
  displayName: string;
  role: 'walker' | 'organiser';
  createdAt: string;
}
