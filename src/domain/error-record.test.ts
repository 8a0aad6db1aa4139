import fc from 'fast-check';

import { formatErrorRecords, formatErrorStack, redactError } from './error-record';

function buildError(message, frameLines, properties = {}) {
	const stack = [`Error: ${message}`, ...frameLines].join('\n');
	return Object.assign(new Error(message), { stack }, properties);
}

test.each([
	['    at saveEntry (address at index.android.bundle:1:48213)', 'saveEntry (1:48213)'],
	['    at ?anon_0_ (address at /var/1F2E/Tare.app/main.jsbundle:1:77)', '?anon_0_ (1:77)'],
	[
		'    at async Database.commit (http://10.0.0.7:8081/index.bundle?a=b:9:3)',
		'Database.commit (9:3)',
	],
	['    at http://localhost:8081/static/index.js:12:34', 'anonymous (12:34)'],
])('keeps only the function and position of the frame "%s"', (frameLine, expectedFrame) => {
	const [{ frames }] = redactError(buildError('failed', [frameLine]));

	expect(frames).toEqual([expectedFrame]);
});

test('keeps the name and code of an error and of its cause', () => {
	const cause = buildError('disk', [], { code: 'ENOSPC' });

	const errors = redactError(buildError('write', [], { name: 'DatabaseWriteError', cause }));

	expect(formatErrorStack(errors)).toBe('DatabaseWriteError\nCaused by Error (ENOSPC)');
});

test('gives the same result for every message, even one that imitates a frame', () => {
	const frameLines = ['    at saveEntry (index.js:1:2)'];
	const lineArbitrary = fc.oneof(fc.string(), fc.constant('    at Clinic (notes.js:121:78)'));

	fc.assert(
		fc.property(fc.array(lineArbitrary), (messageLines) => {
			const errors = redactError(buildError(messageLines.join('\n'), frameLines));
			expect(errors).toEqual([{ name: 'Error', frames: ['saveEntry (1:2)'] }]);
		}),
		{ seed: 1 },
	);
});

test.each(['192.168.1.20', 'club.example.org', 'felt dizzy', 121, 'k'.repeat(43)])(
	'drops the code %p, which is not an identifier',
	(code) => {
		expect(redactError(buildError('failed', [], { code }))[0].code).toBeUndefined();
	},
);

test('keeps only the type of a thrown value that is not an error', () => {
	expect(redactError('121/78 after lunch')).toEqual([{ name: 'string', frames: [] }]);
});

test('ends a cyclic chain of causes', () => {
	const error = new Error('cyclic');
	error.cause = error;

	expect(redactError(error)).toHaveLength(5);
});

test('formats a record for a bug report', () => {
	const errors = [{ name: 'TypeError', frames: ['saveEntry (1:2)'] }];

	const text = formatErrorRecords([
		{ loggedAt: 0, appVersion: '1.1.0', occurrenceCount: 2, errors },
	]);

	expect(text).toBe('1970-01-01T00:00:00.000Z Tare 1.1.0 ×2\nTypeError\n  at saveEntry (1:2)');
});
