import { createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

function parseSigningKey(content: Buffer): KeyObject {
  const key = createPrivateKey(content);
  if (key.asymmetricKeyType !== 'ec') {
    throw new TypeError(`key type must be ec, received ${key.asymmetricKeyType}`);
  }

  return key;
}

/** Reads the file at start-up, so that a bad secret stops the server and not a purchase. */
function createFileSchema<Value>(
  description: string,
  parseContent: (content: Buffer) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);

      return z.NEVER;
    }
  });
}

const signingKeyFileSchema = createFileSchema('.p8 private key', parseSigningKey);
const certificateFileSchema = createFileSchema(
  'X.509 certificate',
  (content) => new X509Certificate(content).raw,
);

/** The settings of the real verifiers. A `_FILE` variable is parsed into the file's content. */
export const verifiersConfigSchema = z.object({
  PLAN_PRODUCT_ID: z.string().default('verdue_monthly'),

  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: signingKeyFileSchema,

  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: signingKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform(splitList)
    .pipe(z.array(certificateFileSchema)),

  GOOGLE_CLIENT_IDS: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.string().min(1))),

  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('service account key in JSON', (content) =>
    serviceAccountSchema.parse(JSON.parse(content.toString())),
  ),
});

export type VerifiersConfig = z.infer<typeof verifiersConfigSchema>;
