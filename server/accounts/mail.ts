import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { APP_NAME } from '../../src/constants/strings/common';
import type { Delivery } from '../../src/lib/account/schema';
import { Refusal } from '../refusal';
import { readEnvironment } from '../settings';
import { withinDeadline } from '../deadline';
import { timeIn, timeNow } from '../time';

type SendCode = (email: string, code: string, minutes: number) => Promise<void>;

export interface Mailer {
  delivery: Delivery;
  sendCode: SendCode;
}

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];
const OUTBOX_KEEPS_MS = 60 * 60_000;
/** Closes the connection to a server that has gone silent. */
const SILENCE_MS = 10_000;

const environmentSchema = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://USER:PASSWORD@smtp.example.com' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an address, such as "Piano <hello@example.com>"').optional(),
  })
  .transform(({ SMTP_URL, MAIL_FROM }) => ({ url: SMTP_URL, from: MAIL_FROM ?? `${APP_NAME} <no-reply@localhost>` }));

const mailOf = (from: string, email: string, code: string, minutes: number) => ({
  from,
  to: { name: '', address: email },
  subject: `${code} is your ${APP_NAME} code`,
  text: `Your code to sign in to ${APP_NAME}:

${code}

It lasts ${minutes} minutes and works once.
If you did not ask for it, you can ignore this mail.
`,
});

function throughSmtp(url: string, from: string): SendCode {
  const timeouts = { connectionTimeout: SILENCE_MS, greetingTimeout: SILENCE_MS, socketTimeout: SILENCE_MS };
  // A relay on this machine usually has a certificate of its own making, and nobody can come between us and it.
  const tls = { rejectUnauthorized: !THIS_MACHINE.includes(new URL(url).hostname) };
  const transport = createTransport({ url, tls, ...timeouts });
  return async (email, code, minutes) => {
    await withinDeadline(transport.sendMail(mailOf(from, email, code, minutes))).catch((error: Error) => {
      console.error(`A sign-in code could not be sent through SMTP_URL: ${error.message}`);
      throw new Refusal('mail_failed', 'The code could not be sent. Check the address, or try again later.', 503);
    });
  };
}

function intoOutbox(folder: string, from: string): SendCode {
  const transport = createTransport({ streamTransport: true, buffer: true });
  const asName = (time: string) => time.replaceAll(':', '-');
  return async (email, code, minutes) => {
    const { message } = await transport.sendMail(mailOf(from, email, code, minutes));
    const file = join(folder, `${asName(timeNow())}-${randomUUID().slice(0, 4)}.eml`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(file, message, { mode: 0o600 });
    console.log(`The sign-in code for ${email} is ${code}. Without SMTP_URL, its mail is in ${file}`);

    const old = (await readdir(folder)).filter((name) => name < asName(timeIn(-OUTBOX_KEEPS_MS)));
    await Promise.all(old.map((name) => rm(join(folder, name), { force: true })));
  };
}

export function openMailer(dataDir: string): Mailer {
  const { url, from } = readEnvironment(environmentSchema);
  return url
    ? { delivery: 'email', sendCode: throughSmtp(url, from) }
    : { delivery: 'outbox', sendCode: intoOutbox(join(dataDir, 'outbox'), from) };
}
