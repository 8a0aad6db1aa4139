import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { CAPABILITIES, capabilitiesSchema } from '@tare/protocol/capabilities';
import { parseJson } from '@tare/protocol/json';
import { nameSchema } from '@tare/protocol/primitives';

const greetingSchema = z.object({
	displayName: nameSchema.optional(),
	capabilities: capabilitiesSchema,
});

/** What a phone says about itself in the Ready message of a session. */
export type Greeting = Readonly<z.infer<typeof greetingSchema>>;

export function encodeGreeting(displayName: string): Uint8Array {
	return utf8ToBytes(JSON.stringify({ displayName, capabilities: CAPABILITIES }));
}

/** Version 1.0 sends no bytes, and ignores those that it gets. */
export function decodeGreeting(bytes: Uint8Array): Greeting {
	return parseJson(bytes, greetingSchema) ?? { capabilities: [] };
}
