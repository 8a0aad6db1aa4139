import { z } from 'zod';

import type { Change } from './change';
import type { Envelope, EnvelopeReference } from './envelope';
import { checkpointSchema } from './primitives';
import type { SignedRecord } from './records';
import { refusalSchema } from './refusal';

export const SERVER_EVENT_NAMES = [
	'post:new',
	'reply:new',
	'request:new',
	'topic:new',
	'record:remove',
	'member:update',
	'message:send',
	'request:answer',
	'message:delivered',
	'message:failed',
] as const;

export const acknowledgementSchema = z.discriminatedUnion('isAccepted', [
	z.object({ isAccepted: z.literal(true), checkpoint: checkpointSchema.optional() }),
	z.object({ isAccepted: z.literal(false), refusal: refusalSchema }),
]);

export type Acknowledgement = Readonly<z.infer<typeof acknowledgementSchema>>;
export type ServerEventName = (typeof SERVER_EVENT_NAMES)[number];
export type ServerToClientEvents = Record<
	ServerEventName,
	(change: Change, checkpoint: string) => void
>;

type WriteEvent<Input> = (input: Input, acknowledge: (result: Acknowledgement) => void) => void;

/** Connect with `{ transports: ['websocket'], auth: { token } }`. */
export interface ClientToServerEvents {
	readonly 'reply:new': WriteEvent<SignedRecord>;
	readonly 'request:new': WriteEvent<SignedRecord>;
	readonly 'message:send': WriteEvent<Envelope>;
	readonly 'request:answer': WriteEvent<Envelope>;
	/** Sent once a message or an answer is persisted; the service then erases its ciphertext. */
	readonly 'message:delivered': WriteEvent<EnvelopeReference>;
}
