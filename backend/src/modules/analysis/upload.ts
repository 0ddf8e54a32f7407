import { LIMITS, type AnalysisKind } from '@billetwise/core';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, tooLarge } from '../../common/api-error';
import { UploadDto } from './dto/analysis.dto';
import { checkImage } from './image-check';

export interface Upload {
  kind: AnalysisKind;
  image: Buffer;
}

/** Room for the form's boundaries, headers and other fields. */
const FORM_OVERHEAD_BYTES = 16_384;
const FORM_LIMITS = { fileSize: LIMITS.imageBytes, files: 1, fields: 8, fieldSize: 100 };

const formSchema = UploadDto.schema.extend({ image: z.instanceof(Buffer, { error: 'must be a file' }) });

function imageTooLarge(): ApiError {
  return tooLarge('An image', LIMITS.imageBytes);
}

/** Refuses as soon as the limit is passed, where the library would first wait for the rest. */
function readFile(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(imageTooLarge()));
    part.toBuffer().then(resolve, reject);
  });
}

async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  const form: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      form[part.fieldname] = part.type === 'file' ? await readFile(part) : part.value;
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'Send a whole multipart form with `kind` and one file, `image`.');
  }
  return form;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + FORM_OVERHEAD_BYTES) throw imageTooLarge();
  const upload = formSchema.parse(await readForm(request));
  await checkImage(upload.image);
  return upload;
}
