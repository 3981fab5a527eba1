import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { createFieldProblem, ProblemError } from './problems.ts';
import type { UploadedFile } from './route.ts';

export const readJsonBody = promisify(express.json({ limit: '1mb' }));

/** Reads a multipart request: returns its `file` part and leaves the other fields in `request.body`. */
export async function readUpload(request: Request, response: Response, maxBytes: number): Promise<UploadedFile> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ProblemError('PAYLOAD_TOO_LARGE', `The file exceeds ${maxBytes} bytes.`);
    }
    throw new ProblemError('MALFORMED_REQUEST', 'Expected a multipart body with one part named "file".');
  }
  if (!request.file) throw createFieldProblem('file', 'REQUIRED', 'The multipart part "file" is missing.');
  return { name: request.file.originalname, content: request.file.buffer };
}
