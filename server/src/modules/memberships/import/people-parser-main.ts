import { once } from 'node:events';
import { ApiError, type ErrorCode } from '@frostcall/contract';
import type { SiteScope } from './match-sites';
import { parsePeopleFile, type ParsedPeopleFile } from './parse-people-file';

// The entry point of the child process that `parseInChildProcess` starts. It parses one file.

export interface ParseRequest {
  bytes: Uint8Array;
  scope: SiteScope;
}

export type ParseReply = { file: ParsedPeopleFile } | { code: ErrorCode; message: string };

async function buildReply({ bytes, scope }: ParseRequest): Promise<ParseReply> {
  try {
    return { file: await parsePeopleFile(bytes, scope) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, message: error.message };
  }
}

const [request] = (await once(process, 'message')) as [ParseRequest];
process.send?.(await buildReply(request));
