import { deleteAccountByEmail } from '../modules/account/delete-account';
import { printLines } from './print-lines';
import type { CommandContext } from './run-command';

export async function runDeleteAccount(context: CommandContext, email: string): Promise<void> {
  await deleteAccountByEmail(context, email);
  printLines(`Deleted ${email}. Run list-orgs to see whether a site now has no lead.`);
}
