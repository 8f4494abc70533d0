import { parseConfig } from '@frostcall/server/config';
import { runServer } from '@frostcall/server/run-server';
import { runEntryPoint } from '@frostcall/server/startup-error';
import { createStubWebhookClient } from '../fakes/webhook-stub';

// The production server as a process, with its webhook posts sent to the stub at WEBHOOK_STUB_URL.
runEntryPoint(() =>
  runServer(parseConfig(process.env), createStubWebhookClient(process.env.WEBHOOK_STUB_URL ?? '')),
);
