import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { RequestError } from '@glimmerlane/core/model/errors';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { photoFormSchema } from '@glimmerlane/core/model/photo';
import type { Photo, PhotoInput } from '@glimmerlane/core/model/photo';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import type { Request, Response } from 'express';
import multer from 'multer';

const MULTIPART_LIMITS = {
  files: 1,
  fileSize: LIMITS.maxPhotoBytes,
  fields: 16,
  fieldNestingDepth: 0,
  fieldSize: 64 * 1024,
};

function refuseUpload(error: NodeJS.ErrnoException): never {
  // A failed system call, such as a write to a full disk, is not the upload's fault.
  if (error.syscall) throw error;
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new RequestError('too_large', 'That photo is too big. The limit is 5 MB.');
  }
  throw new RequestError('invalid_input', 'We couldn’t read that upload. Please send it again.');
}

/**
 * Reads the multipart body of `POST /photos`. The image is streamed to a temporary file, so slow
 * uploads hold no memory. That file exists only until `storePhoto` settles.
 */
export async function receivePhotoUpload(
  request: Request,
  response: Response,
  storePhoto: (input: PhotoInput, imagePath: string) => Promise<Photo>,
): Promise<Photo> {
  const directory = await mkdtemp(join(tmpdir(), 'glimmerlane-upload-'));
  try {
    const parseMultipart = multer({ dest: directory, limits: MULTIPART_LIMITS }).single('image');
    await promisify(parseMultipart)(request, response).catch(refuseUpload);
    const input = parseInput(photoFormSchema, request.body);
    if (!request.file) throw new RequestError('invalid_input', 'That upload has no photo in it.');
    return await storePhoto(input, request.file.path);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
