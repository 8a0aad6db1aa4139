import { randomBytes, randomUUID } from 'node:crypto';

import type { PayloadByKind } from '@tare/protocol/community/records';

export const DOSE_FIELD_ID = '00000000-0000-4000-8000-000000000001';
export const TIME_FIELD_ID = '00000000-0000-4000-8000-000000000002';
export const BEAN_FIELD_ID = '00000000-0000-4000-8000-000000000003';

export function buildTopic(
	name = `Espresso ${randomBytes(4).toString('hex')}`,
): PayloadByKind['topic'] {
	const defaults = { required: true, aliases: [] };
	return {
		id: randomUUID(),
		snapshot: {
			name,
			icon: 'coffee',
			color: 'orange',
			fields: [
				{
					...defaults,
					id: DOSE_FIELD_ID,
					name: 'Dose',
					type: 'number',
					unit: 'g',
					max: 100,
				},
				{ ...defaults, id: TIME_FIELD_ID, name: 'Time', type: 'duration' },
				{ ...defaults, id: BEAN_FIELD_ID, name: 'Bean', type: 'text' },
			],
			calculatedFields: [],
			headlineFieldIds: [],
		},
	};
}

export function buildPost(
	topicId: string,
	overrides: Partial<PayloadByKind['post']> = {},
): PayloadByKind['post'] {
	return {
		id: randomUUID(),
		revision: 1,
		topicId,
		measuredAt: Date.UTC(2026, 0, 1),
		values: { [DOSE_FIELD_ID]: 18, [TIME_FIELD_ID]: 27, [BEAN_FIELD_ID]: 'Guji' },
		...overrides,
	};
}

export function buildReply(postId: string): PayloadByKind['reply'] {
	return { id: randomUUID(), postId, text: 'Which basket?' };
}

export function buildDataRequest(topicId: string): PayloadByKind['request'] {
	return {
		id: randomUUID(),
		topicId,
		fieldId: DOSE_FIELD_ID,
		from: '2026-01-01',
		to: '2026-01-31',
	};
}

export function buildJpeg(byteLength = 64): Buffer {
	return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteLength - 3)]);
}
