import { readFile } from 'node:fs/promises';
import { waitForShutdownSignal } from '@frostcall/server/infrastructure/shutdown-signal';
import { runEntryPoint, StartupError } from '@frostcall/server/startup-error';
import { program } from 'commander';
import { startControlPage } from './control-page/control-page';
import { startEnvironment } from './environment';
import { shiftNwsResponseToNow } from './fakes/weather/shift-times';
import { dropDatabase, ensureDatabase } from './postgres';
import { startDevelopmentPreview } from './preview-server';
import { TEST_PASSWORD } from './seed/factories';
import { TEST_LOGINS } from './seed/sample-company';
import { seedSampleData } from './seed/seed-sample-data';

const DATABASE_NAME = 'frostcall_dev';
const PREVIEW_PORT = 5173;

const options = program
  .name('npm run dev --')
  .description('Run the server with fake external systems, a sample company and a browser preview.')
  .option(
    '--nws-response-file <file>',
    'serve a captured NWS response, with its times shifted to now',
  )
  .option('--reset', 'delete the development database first')
  .option(
    '--port <port>',
    'port of the API; the control page uses the next one',
    process.env.PORT ?? '3000',
  )
  .parse()
  .opts<{ nwsResponseFile?: string; reset?: boolean; port: string }>();

async function readCapturedFeatures(filePath: string): Promise<object[]> {
  try {
    return shiftNwsResponseToNow(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new StartupError(
      `Cannot use --nws-response-file ${filePath}: ${(error as Error).message}`,
    );
  }
}

runEntryPoint(async () => {
  const capturedFeatures = options.nwsResponseFile
    ? await readCapturedFeatures(options.nwsResponseFile)
    : undefined;
  if (options.reset) await dropDatabase(DATABASE_NAME);
  const environment = await startEnvironment({
    databaseUrl: await ensureDatabase(DATABASE_NAME),
    variables: {
      PORT: options.port,
      PUBLIC_URL: `http://127.0.0.1:${options.port}`,
      NWS_POLL_INTERVAL_SECONDS: '2',
    },
  });
  await seedSampleData(environment, capturedFeatures);
  const controlPage = await startControlPage(environment, Number(options.port) + 1);
  const preview = await startDevelopmentPreview(environment.url, PREVIEW_PORT);

  console.log(`
Frostcall is running. Press Ctrl-C to stop.

  App preview    ${preview.url}/phone.html  (each browser tab is one phone)
  Control page   ${controlPage.url}  (issue weather alerts; read pushes, emails and webhook posts)
  API docs       ${environment.url}/docs

  Safety lead    ${TEST_LOGINS.lead}
  Employee       ${TEST_LOGINS.employee}
  Password       ${TEST_PASSWORD}
`);

  await waitForShutdownSignal();
  await Promise.all([preview.close(), controlPage.close(), environment.close()]);
});
