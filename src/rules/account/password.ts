import * as z from 'zod';

import { optionalText } from '../values/fields';

const SHORTEST = 8;

export const newPasswordSchema = optionalText('Password').min(
  SHORTEST,
  `The password must have at least ${SHORTEST} characters.`,
);

export const passwordChangeSchema = z.object({
  currentPassword: optionalText('Password').min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

export type PasswordChange = z.infer<typeof passwordChangeSchema>;
