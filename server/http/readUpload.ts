import type { Multipart, MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { idSchema } from '../../src/rules/values/fields';
import { LIMITS } from '../../src/rules/values/limits';
import { codeOf, Refusal } from '../errors';
import type { Upload } from '../services/media';
import { parseInput } from './parseInput';

/** Room for the form around the largest file. */
const ENVELOPE_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.fileBytes + 1, fieldSize: 256, parts: 20 };
const FORM_PROBLEM = 'Send multipart/form-data with attachmentId, logId and then one file';
const MALFORMED_FORM_CODES = ['FST_PARTS_LIMIT', 'FST_PROTO_VIOLATION', 'FST_INVALID_JSON_FIELD_ERROR'];

const fieldsSchema = z.object({ attachmentId: idSchema, logId: idSchema });

const tooLarge = (): Refusal => new Refusal('too_large', 'An attachment can be at most 200 MB.');
const malformed = (): Refusal => new Refusal('invalid', `file: ${FORM_PROBLEM}`);

async function nextPart(parts: AsyncIterator<Multipart>): Promise<Multipart | undefined> {
  const next = await parts.next().catch((error: unknown) => {
    throw MALFORMED_FORM_CODES.includes(codeOf(error) ?? '') ? malformed() : error;
  });
  return next.done ? undefined : next.value;
}

/** Ends only once the whole form has, so that a cut upload never passes for a shorter file. */
async function* bytesOf({ file }: MultipartFile, rest: AsyncIterator<Multipart>): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    sizeBytes += chunk.length;
    if (sizeBytes > LIMITS.fileBytes) throw tooLarge();
    yield chunk;
  }
  if (await nextPart(rest)) throw malformed();
}

/** Reads the form up to the start of its file, whose bytes follow as they arrive. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + ENVELOPE_BYTES) throw tooLarge();
  if (!request.isMultipart() || !/boundary=/i.test(request.headers['content-type'] ?? '')) throw malformed();

  const parts = request.parts({ limits: FORM_LIMITS, isPartAFile: (name) => name === 'file' });
  const fields: Record<string, unknown> = {};
  for (let part = await nextPart(parts); part; part = await nextPart(parts)) {
    if (part.type === 'file') {
      return { ...parseInput(fieldsSchema, fields), mimeType: part.mimetype, bytes: bytesOf(part, parts) };
    }
    fields[part.fieldname] = part.value;
  }
  throw Object.keys(fields).length > 0 ? malformed() : new Error('The form was cut off before its first field');
}
