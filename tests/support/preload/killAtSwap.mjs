/** Kills a restore just `before` or `after` it renames the database into place, as KILL_AT says. */
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { renameSync } = fs;
fs.renameSync = (from, to) => {
  const isSwap = to.endsWith('catalogue.sqlite');
  if (!isSwap || process.env.KILL_AT === 'after') renameSync(from, to);
  if (isSwap) process.kill(process.pid, 'SIGKILL');
};
syncBuiltinESMExports();
