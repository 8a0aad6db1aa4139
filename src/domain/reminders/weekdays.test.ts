import { createTestFormatter } from '@test/support/test-formatter';

import { describeWeekdays } from './weekdays';

test.each([
	{ weekdays: [0, 1, 2, 3, 4, 5, 6], firstWeekday: 1, expectedText: 'Every day' },
	{ weekdays: [5, 4, 3, 2, 1], firstWeekday: 1, expectedText: 'Mon – Fri' },
	{ weekdays: [1, 3, 5], firstWeekday: 1, expectedText: 'Mon, Wed, Fri' },
	{ weekdays: [0, 6], firstWeekday: 1, expectedText: 'Sat, Sun' },
	{ weekdays: [0, 5, 6], firstWeekday: 1, expectedText: 'Fri – Sun' },
	{ weekdays: [0, 5, 6], firstWeekday: 0, expectedText: 'Sun, Fri, Sat' },
])(
	'describes $weekdays as $expectedText if firstWeekday is $firstWeekday',
	({ weekdays, firstWeekday, expectedText }) => {
		const formatter = createTestFormatter({ locale: 'en-GB', firstWeekday });

		expect(describeWeekdays(formatter, { weekdays })).toBe(expectedText);
	},
);
