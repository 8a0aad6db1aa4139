import { z } from 'zod';

import { idSchema, nameSchema, publicKeySchema, timestampSchema } from '../primitives';
import { MAX_TOPIC_COUNT_PER_MEMBER } from './limits';
import { sequenceSchema } from './primitives';

export const memberSchema = z.object({
	publicKey: publicKeySchema,
	/** Not unique: only `publicKey` identifies a member. */
	displayName: nameSchema,
	/** Former members stay listed, since their posts remain. */
	status: z.enum(['active', 'left', 'removed']),
	/** The record ids of the topics that the member has joined. */
	topicIds: z.array(idSchema).max(MAX_TOPIC_COUNT_PER_MEMBER),
	joinedAt: timestampSchema,
	sequence: sequenceSchema,
});

export type Member = Readonly<z.infer<typeof memberSchema>>;
