import { fork } from 'node:child_process';
import path from 'node:path';
import { MINUTE_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import type { ParsedFile, ParseRequest } from './parsing/parse-file.ts';
import type { ParserReply } from './parsing/parser-main.ts';

const PARSER_URL = new URL(`./parsing/parser-main${path.extname(import.meta.url)}`, import.meta.url);
const PARSER_HEAP_MEGABYTES = 512;
const PARSER_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Parses in a child process. Unlike a worker thread, it returns all of its memory when it ends, and the server
 * survives if the operating system ends it for lack of memory.
 */
export function parseInChildProcess(request: ParseRequest): Promise<ParsedFile> {
  const child = fork(PARSER_URL, {
    execArgv: [...process.execArgv, `--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    timeout: PARSER_TIMEOUT_MS,
  });
  return new Promise<ParsedFile>((resolve, reject) => {
    child.on('message', (reply: ParserReply) => {
      if ('file' in reply) return resolve(reply.file);
      reject(new ProblemError(...reply.problem));
    });
    child.on('error', reject);
    child.on('exit', (exitCode, signal) => {
      if (!signal) return reject(new Error(`The parser process exited with code ${exitCode}.`));
      reject(new ProblemError('IMPORT_TOO_COMPLEX', `Parsing exceeded its memory or time limit (${signal}).`));
    });
    child.send(request);
  }).finally(() => child.kill());
}
