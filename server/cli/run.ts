import type { Command } from 'commander';

/** Runs a command that works on storage. A failure prints its message alone, and ends any open connection. */
export const runOnStorage = (command: Command) =>
  command
    .showHelpAfterError()
    .parseAsync()
    .catch((error: NodeJS.ErrnoException) => {
      const cause = error.cause instanceof Error ? `: ${error.cause.message}` : '';
      console.error(`${error.message || error.code}${cause}`);
      process.exit(1);
    });
