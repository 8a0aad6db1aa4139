import { suggestReminder } from './suggest-reminder';

test('suggests the evening once the topic has a morning reminder', () => {
	const morningReminder = suggestReminder('topic', []);

	expect(suggestReminder('topic', [morningReminder]).hour).toBe(20);
});

test('ignores the reminders of other topics', () => {
	const otherReminder = suggestReminder('other-topic', []);

	expect(suggestReminder('topic', [otherReminder]).hour).toBe(8);
});
