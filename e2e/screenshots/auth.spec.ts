import type { ErrorCode } from '@frostcall/contract';
import type { Page } from '@playwright/test';
import { enableBiometrics, relaunchWithPromptResult } from '../support/biometrics';
import { submitEmail, submitSignIn } from '../support/sign-in';
import { captureScene } from './capture';

const EMAIL = 'maya.ortiz@lakeside.example';
const LONG_EMAIL = 'maximiliana.featherstonehaugh-okonkwo@great-lakes-cold-storage.example';

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

captureScene('auth-splash', {
  isSignedIn: false,
  prepare: async (_stub, page) =>
    void (await page.addInitScript('Storage.prototype.getItem = () => new Promise(() => {})')),
  show: page => page.getByText('Frostcall').waitFor(),
});

captureScene('auth-email', {
  isSignedIn: false,
  show: page => page.getByLabel('Work email').fill(EMAIL),
});

captureScene('auth-password-offline', {
  isSignedIn: false,
  async show(page) {
    await submitEmail(page, LONG_EMAIL);
    await page.context().setOffline(true);
    await page.getByText("You're offline.").waitFor();
  },
});

const SIGN_IN_ERRORS: [string, ErrorCode, string][] = [
  ['auth-password-wrong', 'invalid_credentials', "That password isn't right"],
  ['auth-not-set-up', 'not_set_up', 'No organization account found'],
];
for (const [name, code, text] of SIGN_IN_ERRORS) {
  captureScene(name, {
    isSignedIn: false,
    prepare: stub => stub.failRoute('logIn', code),
    async show(page) {
      await submitSignIn(page, EMAIL, 'snow-day-2027');
      await page.getByText(text).waitFor();
    },
  });
}

captureScene('auth-signed-out', {
  prepare(stub) {
    stub.failRoute('getAccount', 'unauthorized');
    stub.failRoute('refreshSession', 'unauthorized');
  },
  show: page => page.getByText('You were signed out').waitFor(),
});

captureScene('auth-invite-link', {
  isSignedIn: false,
  async show(page) {
    await clickButton(page, 'I have an invite link');
    await page.getByLabel('Invite link').fill('lakeside.example');
    await clickButton(page, 'Continue');
  },
});

captureScene('auth-invite-form', {
  isSignedIn: false,
  path: '/invite/abc',
  show: page => page.getByLabel('Your name').fill('Maya Ortiz'),
});

captureScene('auth-invite-long-errors', {
  isSignedIn: false,
  path: '/invite/abc',
  prepare(stub) {
    stub.handlers.getInvite = () => ({
      email: LONG_EMAIL,
      role: 'lead',
      organizationName:
        'Great Lakes Cold Storage and Refrigerated Freight Cooperative of Western New York',
    });
  },
  show: page => clickButton(page, 'Accept invite'),
});

captureScene('auth-invite-loading', {
  isSignedIn: false,
  path: '/invite/abc',
  prepare: stub => stub.stallRoute('getInvite'),
  show: page => page.getByText('Opening your invite').waitFor(),
});

const INVITE_ERRORS: [ErrorCode, string][] = [
  ['invite_expired', 'This invite has expired'],
  ['invite_used', 'This invite was already used'],
  ['invite_invalid', "This invite link doesn't work"],
  ['other_membership_active', 'You already belong to another company'],
  ['service_unavailable', "Couldn't open your invite"],
];
for (const [code, title] of INVITE_ERRORS) {
  captureScene(`auth-problem-${code.replaceAll('_', '-')}`, {
    isSignedIn: false,
    path: '/invite/abc',
    prepare: stub => stub.failRoute('getInvite', code),
    show: page => page.getByText(title).waitFor(),
  });
}

async function openForgotPassword(page: Page) {
  await submitEmail(page, EMAIL);
  await clickButton(page, 'Forgot password?');
}

captureScene('auth-forgot', { isSignedIn: false, show: openForgotPassword });

captureScene('auth-forgot-sent', {
  isSignedIn: false,
  async show(page) {
    await openForgotPassword(page);
    await clickButton(page, 'Send reset link');
    await page.getByText('Check your email').waitFor();
  },
});

captureScene('auth-reset', {
  isSignedIn: false,
  path: '/reset-password/abc',
  show: page => page.getByLabel('New password').fill('a-new-password'),
});

captureScene('auth-reset-invalid', {
  isSignedIn: false,
  path: '/reset-password/abc',
  prepare: stub => stub.failRoute('resetPassword', 'reset_link_invalid'),
  async show(page) {
    await page.getByLabel('New password').fill('a-new-password');
    await clickButton(page, 'Save and sign in');
    await page.getByText('This reset link no longer works').waitFor();
  },
});

captureScene('auth-lock', {
  async show(page) {
    await enableBiometrics(page);
    await relaunchWithPromptResult(page, 'cancelled');
    await page.getByText('Frostcall is locked').waitFor();
  },
});

captureScene('auth-lock-password', {
  async show(page) {
    await enableBiometrics(page);
    await relaunchWithPromptResult(page, 'failed');
    await page.getByText('2 tries left').waitFor();
    await clickButton(page, 'Use password');
  },
});
