import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openTab } from '../support/app-page';
import { captureScene } from './capture';

async function openRow(page: Page, name: string) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name }).click();
}

captureScene('account', { show: page => openTab(page, 'Account') });

captureScene('account-long-no-biometrics', {
  role: 'lead',
  async prepare({ records: { account } }, page) {
    account.user.displayName = 'Maximiliana Featherstonehaugh-Okonkwo de la Cruz';
    account.user.email = 'maximiliana.featherstonehaugh-okonkwo@great-lakes-cold-storage.example';
    account.user.phone = '+1 (716) 555-0142';
    account.organization.name = 'Great Lakes Cold Storage and Refrigerated Freight';
    await page.addInitScript(
      'window.configureDevice = device => (device.biometrics.biometryType = null)',
    );
  },
  show: page => openTab(page, 'Account'),
});

captureScene('account-profile', { show: page => openRow(page, 'Edit profile') });
captureScene('account-appearance', { show: page => openRow(page, 'Appearance') });
captureScene('account-about', { show: page => openRow(page, 'About and limits') });
captureScene('account-sign-out', { show: page => openRow(page, 'Sign out') });
captureScene('account-delete', { show: page => openRow(page, 'Delete Account') });

captureScene('account-delete-last-lead', {
  role: 'lead',
  prepare(stub) {
    const names = ['Buffalo Hub', 'Erie Depot', 'Niagara Falls Cross-Dock', 'Rochester Yard'];
    stub.handlers.listSolelyLedSites = () => ({
      sites: names.map(name => ({ id: randomUUID(), name })),
    });
  },
  async show(page) {
    await openRow(page, 'Delete Account');
    await page.getByText('only safety lead').waitFor();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  },
});
