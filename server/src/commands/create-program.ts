import { emailSchema, idSchema, nameSchema } from '@frostcall/contract';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { runDeleteAccount } from './account-commands';
import { runListIssueReports } from './issue-report-commands';
import {
  runCreateOrganization,
  runInviteLead,
  runListOrganizations,
  runUpdateOrganization,
} from './organization-commands';
import { runCommand } from './run-command';

function createParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

const parseId = createParser(idSchema);
const parseEmail = createParser(emailSchema);
const parseCount = createParser(z.coerce.number().int().min(1).max(10_000));

function createOrganizationOption(): Option {
  return new Option('--org <id>', 'organization id, from list-orgs').argParser(parseId);
}

function createStateArgument(): Argument {
  return new Argument('<state>').choices(['on', 'off']);
}

export function createProgram(): Command {
  const program = new Command('npm run admin --')
    .description("The provider's commands. They read the same settings as the server.")
    .showHelpAfterError('Add --help for usage.');

  program
    .command('create-org')
    .description("create an organization, then print and email its first lead's invite link")
    .requiredOption('--name <name>', 'company name', createParser(nameSchema))
    .requiredOption('--lead-email <email>', "the first safety lead's address", parseEmail)
    .option('--public-alerts', 'also draft from the public alert system', false)
    .action((options: { name: string; leadEmail: string; publicAlerts: boolean }) =>
      runCommand(context => runCreateOrganization(context, options)),
    );

  program
    .command('list-orgs')
    .description('list organizations, with their sites that have no lead')
    .action(() => runCommand(runListOrganizations));

  program
    .command('set-subscription')
    .description('switch a subscription; off signs every member out')
    .addOption(createOrganizationOption().makeOptionMandatory())
    .addArgument(createStateArgument())
    .action((state: string, { org }: { org: string }) =>
      runCommand(context =>
        runUpdateOrganization(context, org, { subscriptionActive: state === 'on' }),
      ),
    );

  program
    .command('set-public-alerts')
    .description('switch drafts from the public alert system')
    .addOption(createOrganizationOption().makeOptionMandatory())
    .addArgument(createStateArgument())
    .action((state: string, { org }: { org: string }) =>
      runCommand(context =>
        runUpdateOrganization(context, org, { publicAlertsEnabled: state === 'on' }),
      ),
    );

  program
    .command('invite-lead')
    .description('invite a safety lead, or promote an active member')
    .addOption(createOrganizationOption().makeOptionMandatory())
    .requiredOption('--email <email>', "the lead's address", parseEmail)
    .option(
      '--site <id...>',
      'site ids, from list-orgs (default: every site)',
      (text, siteIds: string[] = []) => [...siteIds, parseId(text)],
    )
    .action(({ org, email, site }: { org: string; email: string; site?: string[] }) =>
      runCommand(context => runInviteLead(context, { orgId: org, email, siteIds: site })),
    );

  program
    .command('delete-account')
    .description(
      "permanently delete a person's account, invites and personal data, even if they cannot sign in",
    )
    .requiredOption('--email <email>', "the person's address", parseEmail)
    .action(({ email }: { email: string }) =>
      runCommand(context => runDeleteAccount(context, email)),
    );

  program
    .command('list-issues')
    .description('list issue reports, newest first')
    .addOption(createOrganizationOption())
    .option('--limit <count>', 'maximum number of reports', parseCount, 50)
    .action(({ org, limit }: { org?: string; limit: number }) =>
      runCommand(context => runListIssueReports(context, { orgId: org, limit })),
    );

  return program;
}
