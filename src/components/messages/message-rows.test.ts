import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { createMessageRows } from './message-rows';

const NOON = new Date(2027, 0, 9, 12).getTime();

function buildMessage(offsetMs, overrides) {
	const time = NOON + offsetMs;
	return {
		direction: 'outgoing',
		state: 'delivered',
		sentAt: time,
		createdAt: time,
		...overrides,
	};
}

test('marks the first message of each day', () => {
	const rows = createMessageRows([
		buildMessage(0),
		buildMessage(MINUTE_MS),
		buildMessage(DAY_MS),
	]);

	expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});

test('groups consecutive messages with the same author and state', () => {
	const rows = createMessageRows([buildMessage(0), buildMessage(MINUTE_MS)]);

	expect(rows.map(({ isLastOfGroup }) => isLastOfGroup)).toEqual([false, true]);
});

test.each([
	['a reply', buildMessage(1, { direction: 'incoming' })],
	['a different state', buildMessage(1, { state: 'sent' })],
	['a pause', buildMessage(6 * MINUTE_MS)],
])('%s ends a group', (_description, nextMessage) => {
	expect(createMessageRows([buildMessage(0), nextMessage])[0].isLastOfGroup).toBe(true);
});

test('never groups queued messages', () => {
	const messages = [buildMessage(0, { state: 'queued' }), buildMessage(1, { state: 'queued' })];

	expect(createMessageRows(messages)[0].isLastOfGroup).toBe(true);
});
