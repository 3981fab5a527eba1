import { ProblemError, type Problem } from '../../../http/problems.ts';
import { parseFile, type ParsedFile, type ParseRequest } from './parse-file.ts';

export type ParserReply = { file: ParsedFile } | { problem: Pick<Problem, 'code' | 'detail' | 'parameters'> };

async function createReply(request: ParseRequest): Promise<ParserReply> {
  try {
    return { file: await parseFile(request) };
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    return { problem: { code: error.code, detail: error.message, parameters: error.extensions.parameters } };
  }
}

// The entry point of the parser process. The listener keeps it alive until the parent stops it or exits.
process.on('message', async (request: ParseRequest) => process.send?.(await createReply(request)));
