import multipart from '@fastify/multipart';
import {
  IMAGE_FIELD_NAME,
  imageRefSchema,
  MAX_IMAGE_BYTES,
  uploadResponseSchema,
} from '@fsf/contract/images';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { App, Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { assertImageExists, readImage } from './image-access';
import { normalizeJpeg } from './normalize-jpeg';
import { storeImage } from './store-image';

async function readFilePart(request: FastifyRequest) {
  try {
    const part = await request.file();
    if (part?.fieldname !== IMAGE_FIELD_NAME) return undefined;
    return { bytes: await part.toBuffer(), isTruncated: part.file.truncated };
  } catch {
    throw new ApiError('invalid_request', 'The upload was cut short. Please try again.');
  }
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const file = request.isMultipart() ? await readFilePart(request) : undefined;
  if (!file) {
    throw new ApiError(
      'invalid_request',
      `Send the photo as the multipart field "${IMAGE_FIELD_NAME}".`,
    );
  }
  if (file.isTruncated) {
    throw new ApiError(
      'payload_too_large',
      `That photo is too large. The limit is ${MAX_IMAGE_BYTES / 1024 ** 2} MB.`,
    );
  }
  return file.bytes;
}

export async function registerImageRoutes(app: App, dependencies: Dependencies): Promise<void> {
  // In its own scope, so that no other route accepts multipart bodies.
  await app.register(async (uploads: App) => {
    await uploads.register(multipart, {
      limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 4, fieldSize: 1024 },
      // The plugin's own check misses a file that reaches the limit exactly at the end of a chunk.
      throwFileSizeLimit: false,
    });
    uploads.post(
      '/images',
      {
        schema: {
          summary: `Upload a JPEG as the multipart field "${IMAGE_FIELD_NAME}"`,
          consumes: ['multipart/form-data'],
          response: { 200: uploadResponseSchema },
        },
      },
      async (request) => {
        const upload = await readUpload(request);
        return { id: await storeImage(dependencies, request.userId, await normalizeJpeg(upload)) };
      },
    );
  });

  app.get(
    '/images/:id',
    {
      schema: {
        summary: 'Fetch one of the account’s photos',
        params: z.object({ id: imageRefSchema }),
      },
    },
    async ({ userId, params }, reply) => {
      await assertImageExists(dependencies.db, userId, params.id);
      const jpeg = await readImage(dependencies, userId, params.id);
      // The app keeps its own copy, which it can delete. An HTTP cache would outlive the account.
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );
}
