import type { FastifyInstance } from 'fastify';

import { envelopeReferenceSchema, envelopeSchema } from '@tare/protocol/community/envelope';
import {
	mediaQuerySchema,
	recordParamsSchema,
	uploadPartQuerySchema,
	uploadQuerySchema,
} from '@tare/protocol/community/routes';
import { parseJson } from '@tare/protocol/json';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';

import { RefusalError } from '../errors';
import type { ServiceContext } from '../services/context';
import { getEnvelope, sendEnvelope } from '../services/envelope-service';
import { uploadMedia } from '../services/media-service';
import { appendUploadPart, consumeUpload } from '../services/upload-service';

/** Adds the member routes that carry photos and large envelopes. */
export function addTransferRoutes(app: FastifyInstance, context: ServiceContext): void {
	app.put('/uploads/:id', ({ memberKey, params, query, body }) => {
		const { id } = recordParamsSchema.parse(params);
		const { offset } = uploadPartQuerySchema.parse(query);
		if (!Buffer.isBuffer(body)) throw new RefusalError('invalid-input');
		return appendUploadPart(context, { ownerKey: memberKey, id, offset, content: body });
	});

	app.post('/media', { bodyLimit: MAX_PHOTO_BYTE_LENGTH }, async ({ memberKey, query, body }) => {
		const { entryId, uploadId } = mediaQuerySchema.parse(query);
		const content = uploadId
			? await consumeUpload(context, { ownerKey: memberKey, id: uploadId })
			: body;
		if (!Buffer.isBuffer(content)) throw new RefusalError('unsupported-media');
		return uploadMedia(context, memberKey, { entryId, content });
	});

	app.post('/envelopes', async ({ memberKey, query }, reply) => {
		const { uploadId } = uploadQuerySchema.parse(query);
		const content = await consumeUpload(context, { ownerKey: memberKey, id: uploadId });
		const envelope = parseJson(content.toString(), envelopeSchema);
		if (!envelope) throw new RefusalError('invalid-input');
		await sendEnvelope(context, memberKey, envelope);
		return reply.code(204).send();
	});

	app.get('/envelopes/:kind/:senderKey/:id', ({ memberKey, params }) =>
		getEnvelope(context.store, memberKey, envelopeReferenceSchema.parse(params)),
	);
}
