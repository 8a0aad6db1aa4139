import { PROFILE_ENTRY_COUNT } from '@/domain/parser/topic-profile';
import { buildEntry, buildTopic } from '@test/support/builders';

import { getTopicProfile } from './draft-context';

const topic = buildTopic();
const history = Array.from({ length: PROFILE_ENTRY_COUNT }, () => buildEntry(topic, { Dose: 18 }));

test('reuses the profile when older entries load', () => {
	const profile = getTopicProfile({ topic, history });

	expect(getTopicProfile({ topic, history: [...history, buildEntry(topic)] })).toBe(profile);
});

test('rebuilds the profile after a new entry', () => {
	const profile = getTopicProfile({ topic, history });

	expect(getTopicProfile({ topic, history: [buildEntry(topic), ...history] })).not.toBe(profile);
});

test('leaves the edited entry out of the profile', () => {
	const [savedEntry] = history;

	expect(getTopicProfile({ topic, history: [savedEntry], savedEntry })).toBeUndefined();
});
