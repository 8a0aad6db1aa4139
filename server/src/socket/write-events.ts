import type { z } from 'zod';

import { createEnvelopeSchema, envelopeReferenceSchema } from '@tare/protocol/community/envelope';
import type { ClientToServerEvents } from '@tare/protocol/community/events';
import { createSignedRecordSchema } from '@tare/protocol/community/records';

import type { ServiceContext } from '../services/context';
import { confirmDelivery, isAwaitingDelivery, sendEnvelope } from '../services/envelope-service';
import { enforceWriteLimit } from '../services/quota-service';
import { publishRecord } from '../services/record-service';

type WriteHandler<Input> = (
	context: ServiceContext,
	memberKey: string,
	input: Input,
) => Promise<void>;

interface WriteEvent {
	readonly name: keyof ClientToServerEvents;
	readonly handleWrite: WriteHandler<unknown>;
}

function defineEvent<Input>(
	name: WriteEvent['name'],
	schema: z.ZodType<Input>,
	handler: WriteHandler<Input>,
): WriteEvent {
	return {
		name,
		async handleWrite(context, memberKey, input) {
			await enforceWriteLimit(context, memberKey);
			await handler(context, memberKey, schema.parse(input));
		},
	};
}

/** A first receipt is not counted, so that a full inbox cannot exhaust its recipient's write limit. */
async function handleReceipt(
	context: ServiceContext,
	memberKey: string,
	input: unknown,
): Promise<void> {
	const reference = envelopeReferenceSchema.parse(input);
	const isFirstReceipt = await isAwaitingDelivery(context.store, memberKey, reference);
	if (!isFirstReceipt) await enforceWriteLimit(context, memberKey);
	await confirmDelivery(context, memberKey, reference);
}

export const WRITE_EVENTS: readonly WriteEvent[] = [
	defineEvent('reply:new', createSignedRecordSchema('reply'), publishRecord),
	defineEvent('request:new', createSignedRecordSchema('request'), publishRecord),
	defineEvent('message:send', createEnvelopeSchema('message'), sendEnvelope),
	defineEvent('request:answer', createEnvelopeSchema('answer'), sendEnvelope),
	{ name: 'message:delivered', handleWrite: handleReceipt },
];
