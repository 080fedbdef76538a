import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { caller, outboxCode } from '../support/accounts';
import { phoneUnderTest, tap, type } from '../support/phoneApp';

const phone = phoneUnderTest();
const secrets = () => [...SecureStore.items.values()].join();

/** The end of the app's process closes its databases too. */
async function quit(app) {
  await app.unmount();
  for (const [name, database] of SQLite.databases) SQLite.databases.set(name, new Database(database.serialize()));
}

async function launchOnMe() {
  const app = await phone.launch();
  await fireEvent.press(await screen.findByLabelText('Me'));
  return app;
}

test('a code is entered after a restart, and a deletion made elsewhere leaves nothing in the secure store', async () => {
  const first = await launchOnMe();
  await tap('sign-in');
  await type('sign-in-email', 'O’Neill@Bücher.example ');
  await tap('send-code');
  await screen.findByTestId('sign-in-code');
  await quit(first);

  const second = await launchOnMe();
  await tap('sign-in');
  await type('sign-in-code', outboxCode(phone.server, "o'neill@xn--bcher-kva.example"));
  await tap('confirm-code');
  await screen.findByText("o'neill@bücher.example");
  await waitFor(() => expect(secrets()).toContain('token"'));
  await quit(second);

  const { token, user } = JSON.parse(SecureStore.items.get('account.1'));
  await caller(phone.server, token)('DELETE', '/me');
  await phone.launch();
  await screen.findByText(/^This account was deleted/);
  await waitFor(() => expect([token, user.id, user.email].filter((text) => secrets().includes(text))).toEqual([]));
  expect([...SQLite.databases.keys()].join()).not.toContain(user.id);
});
