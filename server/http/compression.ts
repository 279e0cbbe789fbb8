import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Compresses the replies of the scope's routes. Not for media, whose ranges count the bytes as stored. */
export async function compressReplies(scope: FastifyInstance): Promise<void> {
  await scope.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
