/** The editor's command: gives a membership to an account on a running server. */
import { Option, program } from 'commander';
import { entitlementSchema } from '../../src/lib/membership/entitlement';
import { callAdmin, findTarget } from './adminClient';

const HELP = `
The account must exist, so its user signs in once first. A new gift replaces the last one, and
"--plan none" takes it back. What was bought in a store is never changed.

Example:
  npm run grant-vip -- ann@example.com --plan yearly`;

async function grantVip(email: string, { plan, until, server }: Record<string, string | undefined>) {
  const body = { email, plan, expiresAt: until };
  const now = await callAdmin(findTarget(server), {
    method: 'PUT',
    path: '/admin/entitlements',
    body,
    schema: entitlementSchema,
  });
  const end = now.expiresAt ? `until ${now.expiresAt}` : 'with no end';
  console.log(
    now.status === 'expired' ? `${email} is not a VIP member.` : `${email} is a VIP member: ${now.plan}, ${end}.`,
  );
}

program
  .name('npm run grant-vip --')
  .description('Gives an account a VIP membership, on a running server.')
  .argument('<email>', "the account's address")
  .addOption(
    new Option('--plan <plan>', 'what to give').choices(entitlementSchema.shape.plan.options).default('lifetime'),
  )
  .option('--until <date>', 'when a monthly or yearly gift ends, such as 2030-01-31')
  .option('--server <address>', 'by default from HOST and PORT: http://127.0.0.1:8080')
  .addHelpText('after', HELP)
  .showHelpAfterError()
  .action(grantVip)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
