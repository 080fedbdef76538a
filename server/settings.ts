import { join, resolve } from 'node:path';
import { z } from 'zod';

export const PROJECT_ROOT = join(__dirname, '..');

/** A fault in how the server or the command was set up. Its message is all that the operator needs to see. */
export class SetupError extends Error {}

export interface Bucket {
  url: string;
  accessKey: string;
  secretKey: string;
  region?: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  adminToken?: string;
  starterDir?: string;
  webDir: string;
  trustProxy?: string;
  databaseUrl?: string;
  bucket?: Bucket;
}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const PROXY_RULE = 'must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8';

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE)).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(PROJECT_ROOT, 'data')),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII letters, digits and punctuation, with no spaces')
    .optional(),
  STARTER_DIR: z.string().default(join(PROJECT_ROOT, 'catalogue')),
  WEB_DIR: z.string().default(join(PROJECT_ROOT, 'dist', 'web')),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(',').every((item) => addressSchema.safeParse(item.trim()).success), PROXY_RULE)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be like postgres://user:password@host/database')
    .optional(),
});

const required = () => z.string('must be set along with the other S3_ settings');

const bucketSchema = z.object({
  S3_ENDPOINT: required().pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https address' })),
  S3_BUCKET: required().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/, 'must be a name, or name/folder'),
  S3_ACCESS_KEY: required(),
  S3_SECRET_KEY: required(),
  S3_REGION: z.string().optional(),
});

/** npm runs scripts in the project's root, but a path that someone typed is meant from where they stood. */
export const fromCallersFolder = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

export const originOf = (host: string, port: number) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Reads the variables that a schema names. An empty one counts as not set. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return data;
}

function readBucket(): Bucket | undefined {
  if (!Object.keys(bucketSchema.shape).some((name) => process.env[name])) return undefined;
  const data = readEnvironment(bucketSchema);
  return {
    url: `${data.S3_ENDPOINT.replace(/\/$/, '')}/${data.S3_BUCKET}`,
    accessKey: data.S3_ACCESS_KEY,
    secretKey: data.S3_SECRET_KEY,
    region: data.S3_REGION,
  };
}

export function readSettings(): Settings {
  const data = readEnvironment(environmentSchema);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: fromCallersFolder(data.DATA_DIR),
    adminToken: data.ADMIN_TOKEN,
    starterDir: process.env.STARTER_DIR === '' ? undefined : fromCallersFolder(data.STARTER_DIR),
    webDir: fromCallersFolder(data.WEB_DIR),
    trustProxy: data.TRUST_PROXY,
    databaseUrl: data.DATABASE_URL,
    bucket: readBucket(),
  };
}
