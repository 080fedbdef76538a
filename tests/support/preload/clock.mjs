// Sets a test server's clock ahead by the milliseconds in the file that CLOCK_FILE names.
import { readFileSync } from 'node:fs';

const realNow = Date.now;
Date.now = () => realNow() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));
