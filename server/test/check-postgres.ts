import { runServerQuery } from '@frostcall/dev/postgres';

/** Ends the test run with one line when PostgreSQL is unreachable. */
export default async function checkPostgres() {
  await runServerQuery('select 1').catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
