import { ProblemError, serializeProblem, type SerializedProblem } from '../../../http/problems.ts';
import { parseFile, type ParsedFile, type ParseRequest } from './parse-file.ts';

export type ParserReply = { file: ParsedFile } | { problem: SerializedProblem };

async function createReply(request: ParseRequest): Promise<ParserReply> {
  try {
    return { file: await parseFile(request) };
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    return { problem: serializeProblem(error) };
  }
}

// The entry point of the parser process. The listener keeps it alive until the parent stops it or exits.
process.on('message', async (request: ParseRequest) => process.send?.(await createReply(request)));
