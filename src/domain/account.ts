import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** The function to which Apple and Google post the result of a sign-in. */
export const AUTH_REDIRECT_FUNCTION = 'authRedirect';

/** Where that function sends the result. */
export const AUTH_RETURN_URL = 'yonday://auth';

/** Catches typing mistakes only. Firebase decides what a valid address is. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/);

export const deleteAccountRequestSchema = z.object({
  appleAuthorizationCode: z.string().min(1).max(1000).optional(),
});

export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
