import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const tokenFile = (dataDir: string) => join(dataDir, 'admin-token');

export function readSavedToken(dataDir: string): string | undefined {
  const file = tokenFile(dataDir);
  return (existsSync(file) && readFileSync(file, 'utf8').trim()) || undefined;
}

export function saveNewToken(dataDir: string): string {
  const token = randomBytes(32).toString('base64url');
  writeFileSync(tokenFile(dataDir), `${token}\n`, { mode: 0o600, flush: true });
  return token;
}
