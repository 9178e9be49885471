import { z } from 'zod';

import { userCodeSchema } from './user-code.js';

export const signInRequestSchema = z
  .object({
    identityToken: z.string().min(1).max(8_192),
    nonce: z
      .string()
      .max(256)
      .optional()
      .describe('The value whose SHA-256 hex digest is the nonce claim of identityToken.'),
    authorizationCode: z
      .string()
      .max(1_024)
      .optional()
      .describe('Apple only. Lets the server revoke the sign-in when the account is deleted.'),
  })
  .meta({ id: 'SignInRequest' });

export const sessionSchema = z
  .object({ token: z.string(), userId: z.uuid(), userCode: userCodeSchema })
  .meta({ id: 'Session' });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
