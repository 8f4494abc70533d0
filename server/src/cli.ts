import dotenv from 'dotenv';
import { createProgram } from './commands/create-program';
import { runEntryPoint } from './startup-error';

runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  await createProgram().parseAsync();
});
