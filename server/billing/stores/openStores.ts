import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { expo } from '../../../app.json';
import { fromCallersFolder, readEnvironment } from '../../settings';
import type { Stores } from './store';
import { testStore } from './testStore';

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

const appleSchema = z.object({
  APPLE_APP_ID: required.regex(/^\d+$/, "must be the app's Apple ID, a number").transform(Number),
  APPLE_ISSUER_ID: required,
  APPLE_KEY_ID: required,
  APPLE_KEY_FILE: file('an in-app purchase key (.p8)', (bytes) => createPrivateKey(bytes) && bytes.toString()),
  APPLE_ROOT_CERTIFICATE: file("Apple's root certificate", (bytes) => new X509Certificate(bytes).raw),
  APPLE_BUNDLE_ID: z.string().default(expo.ios.bundleIdentifier),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string().refine(createPrivateKey) });

const googleSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: file("a service account's JSON key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(`${bytes}`)),
  ),
  GOOGLE_PLAY_PUSH_ACCOUNT: required,
  GOOGLE_PLAY_PUSH_AUDIENCE: required,
  GOOGLE_PLAY_PACKAGE: z.string().default(expo.android.package),
});

const switchSchema = z.object({ TEST_STORE: z.enum(['0', '1'], 'must be 1 or 0').default('0') });

export type AppleSettings = z.output<typeof appleSchema>;
export type GoogleSettings = z.output<typeof googleSchema>;

const settingsIfAny = <Schema extends z.ZodObject>(schema: Schema) =>
  Object.keys(schema.shape).some((name) => process.env[name]) ? readEnvironment(schema) : undefined;

/** The vendors' libraries are large, so each is loaded only when its store is set up. */
export async function openStores(): Promise<Stores> {
  const apple = settingsIfAny(appleSchema);
  const google = settingsIfAny(googleSchema);
  const isTesting = readEnvironment(switchSchema).TEST_STORE === '1';
  if (isTesting) console.warn('TEST_STORE is on: anyone who signs in can take a VIP membership for nothing.');
  return {
    apple: apple && (await import('./appStore')).appStore(apple),
    google: google && (await import('./googlePlay')).googlePlay(google),
    test: isTesting ? testStore : undefined,
  };
}
