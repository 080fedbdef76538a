import type { Page } from 'playwright-core';
import { outboxCode, type signIn } from './accounts';
import type { TestServer } from './server';

/** Fills in the sign-in form that is open on a browser page. */
export async function fillSignIn(page: Page, server: TestServer, email: string) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('send-code').click();
  await page.getByTestId('sign-in-code').waitFor();
  await page.getByTestId('sign-in-code').fill(outboxCode(server, email));
  await page.getByTestId('confirm-code').click();
  await page.getByTestId('sign-in-code').waitFor({ state: 'detached' });
}

/** Signs in from any tab, and ends on Me. */
export async function signInOnPage(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Me', { exact: true }).click();
  await page.getByTestId('sign-in').click();
  await fillSignIn(page, server, email);
}

/** For `prepare`: the page starts signed in as this result of `signIn` or `signInMember`. */
export const startSignedIn = (signedIn: Awaited<ReturnType<typeof signIn>>) => async (page: Page) => {
  const { id, email, entitlement } = (await signedIn.call('GET', '/me')).body;
  const login = JSON.stringify({ token: signedIn.token, user: { id, email }, entitlement, checkedAt: Date.now() });
  await page.addInitScript((record) => {
    if (!localStorage.getItem('started')) localStorage.setItem('account.1', record);
    localStorage.setItem('started', 'yes');
  }, login);
};
