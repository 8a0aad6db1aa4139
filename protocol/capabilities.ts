import { z } from 'zod';

import { nameSchema } from './primitives';

const MAX_CAPABILITY_COUNT = 64;

/** What this release understands beyond 1.0, which announces nothing. Names are never reused. */
export const CAPABILITIES = [
	/** Takes the refusal of a single record. */
	'refusal',
	/** Takes a short Nearby payload between the chunks of a long one. */
	'interleaving',
	/** Takes a new display name during a Nearby session. */
	'renaming',
	/** Takes the records of partner-records.ts. */
	'shared-topics',
] as const;

export type Capability = (typeof CAPABILITIES)[number];

/** A later release may announce names that this one lacks. */
export const capabilitiesSchema = z.array(nameSchema).max(MAX_CAPABILITY_COUNT).readonly();
