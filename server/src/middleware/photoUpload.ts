import { promisify } from 'node:util';
import { RequestError } from '@glimmerlane/core/model/errors';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { photoFormSchema } from '@glimmerlane/core/model/photo';
import type { PhotoInput } from '@glimmerlane/core/model/photo';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import type { Request, Response } from 'express';
import multer from 'multer';

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 64 * 1024;

const parseMultipart = promisify(
  multer({
    limits: {
      files: 1,
      fileSize: LIMITS.maxPhotoBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  }).single('image'),
);

function refuseUpload(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new RequestError('too_large', 'That photo is too big. The limit is 5 MB.');
  }
  throw new RequestError('invalid_input', 'We couldn’t read that upload. Please send it again.');
}

/** Reads the multipart body of `POST /photos` into memory, so a refusal leaves nothing on disk. */
export async function readPhotoUpload(
  request: Request,
  response: Response,
): Promise<{ input: PhotoInput; image: Buffer }> {
  await parseMultipart(request, response).catch(refuseUpload);
  const input = parseInput(photoFormSchema, request.body);
  if (!request.file) throw new RequestError('invalid_input', 'That upload has no photo in it.');
  return { input, image: request.file.buffer };
}
