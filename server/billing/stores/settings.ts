import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { expo } from '../../../app.json';
import { fromCallersFolder } from '../../settings';

const required = z.string('is required once its store has any setting');

/** A setting that names a file, which is read at start so that a wrong one stops the server and not a purchase. */
const file = <Content>(rule: string, read: (bytes: Buffer) => Content) =>
  required.transform((path, context) => {
    try {
      return read(readFileSync(fromCallersFolder(path)));
    } catch {
      context.addIssue(`must be the path of ${rule}`);
      return z.NEVER;
    }
  });

export const appleSchema = z.object({
  APPLE_APP_ID: required.regex(/^\d+$/, "must be the app's Apple ID, a number").transform(Number),
  APPLE_ISSUER_ID: required,
  APPLE_KEY_ID: required,
  APPLE_KEY_FILE: file('an in-app purchase key (.p8)', (bytes) => createPrivateKey(bytes) && bytes.toString()),
  APPLE_ROOT_CERTIFICATE: file("Apple's root certificate", (bytes) => new X509Certificate(bytes).raw),
  APPLE_BUNDLE_ID: z.string().default(expo.ios.bundleIdentifier),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string().refine(createPrivateKey) });

export const googleSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: file("a service account's JSON key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(`${bytes}`)),
  ),
  GOOGLE_PLAY_PUSH_ACCOUNT: required,
  GOOGLE_PLAY_PUSH_AUDIENCE: required,
  GOOGLE_PLAY_PACKAGE: z.string().default(expo.android.package),
});

export type AppleSettings = z.output<typeof appleSchema>;
export type GoogleSettings = z.output<typeof googleSchema>;
