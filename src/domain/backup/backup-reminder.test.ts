import { INITIAL_SETTINGS } from '@/domain/settings';
import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildEntry, buildTopic } from '@test/support/builders';

import { isBackupDue } from './backup-reminder';

const getPastTime = (dayCount) => TEST_START_TIME - dayCount * DAY_MS;

test.each([
	['an entry is 30 days old and was never exported', { ageDays: 30 }, true],
	['the oldest entry is 29 days old', { ageDays: 29 }, false],
	[
		'nothing has changed since an old export',
		{ ageDays: 90, lastExportAt: getPastTime(80) },
		false,
	],
	[
		'an exported entry was edited 30 days ago',
		{ ageDays: 90, editAgeDays: 30, lastExportAt: getPastTime(80) },
		true,
	],
	[
		'it was dismissed 29 days ago',
		{ ageDays: 90, backupReminderDismissedAt: getPastTime(29) },
		false,
	],
	[
		'it was dismissed 30 days ago',
		{ ageDays: 90, backupReminderDismissedAt: getPastTime(30) },
		true,
	],
	['the old entry was received', { ageDays: 90, origin: 'nearby' }, false],
])(
	'decides whether a backup is due when %s',
	(_title, { ageDays, editAgeDays = ageDays, origin = 'own', ...settings }, isExpectedDue) => {
		const entry = buildEntry(
			buildTopic(),
			{},
			{ origin, createdAt: getPastTime(ageDays), updatedAt: getPastTime(editAgeDays) },
		);

		const isDue = isBackupDue({
			settings: { ...INITIAL_SETTINGS, ...settings },
			journalCreatedAt: getPastTime(100),
			currentTime: TEST_START_TIME,
			hasMatchingEntry: (isMatch) => isMatch(entry),
		});

		expect(isDue).toBe(isExpectedDue);
	},
);
