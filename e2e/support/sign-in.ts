import type { Page } from '@playwright/test';

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Goes through both steps of Sign-in. */
export async function submitSignIn(page: Page, email: string, password: string) {
  await submitEmail(page, email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
