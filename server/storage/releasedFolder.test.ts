import { cpSync } from 'node:fs';
import { scratchFolders } from '../../tests/support/catalogue';
import { expectReleasedAnswers, fixture } from '../../tests/support/releasedAnswers';
import { startServer } from '../../tests/support/server';

const newFolder = scratchFolders();

test('a data folder of 0.2.0 gives the answers that it gave then', async () => {
  const dataDir = newFolder();
  cpSync(fixture('data-0.2.0'), dataDir, { recursive: true });
  const server = await startServer({ dataDir });
  await expectReleasedAnswers(server, 'data-0.2.0').finally(server.stop);
});
