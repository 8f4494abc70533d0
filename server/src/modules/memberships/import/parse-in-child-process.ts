import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { ApiError } from '@frostcall/contract';
import type { ParsedPeopleFile } from './parse-people-file';
import type { ParseReply, ParseRequest } from './people-parser-main';

// The entry point is beside this code: as TypeScript in src/, and as JavaScript in dist/.
const extension = extname(import.meta.url);
const entryPointUrl = new URL(`people-parser-main${extension}`, import.meta.url);

const PARSE_TIMEOUT_MS = 60_000;

let lastRun: Promise<unknown> = Promise.resolve();

function runParser(request: ParseRequest): Promise<ParseReply> {
  return new Promise((resolve, reject) => {
    const childProcess = fork(entryPointUrl, {
      cwd: new URL('.', entryPointUrl),
      env: {},
      execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
      serialization: 'advanced',
      timeout: PARSE_TIMEOUT_MS,
    });
    childProcess.once('message', resolve);
    childProcess.on('error', reject);
    childProcess.once('close', (exitCode, signal) => {
      reject(new Error(`The people parser ended with ${signal ?? exitCode} and no reply`));
    });
    childProcess.send(request);
  });
}

/**
 * Parsing a large file takes seconds, which on the event loop would delay approvals and help requests.
 * One child process runs at a time, which bounds the memory and the cores that imports use.
 */
export async function parseInChildProcess(request: ParseRequest): Promise<ParsedPeopleFile> {
  const run = lastRun.then(() => runParser(request));
  lastRun = run.then(
    () => undefined,
    () => undefined,
  );
  const reply = await run;
  if ('file' in reply) return reply.file;
  throw new ApiError(reply.code, reply.message);
}
