import { readdirSync } from 'node:fs';

import { FIXTURE_DIRECTORY, readFixture, scoreCase } from '@test/support/parser-fixtures';

const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
	/^(notes|screenshots)/.test(name),
);
const knownFailureIdsByFile = readFixture('known-failures.json');

test.each(fileNames)('reads the expected values of %s, apart from known failures', (fileName) => {
	const { topics, cases } = readFixture(fileName);
	const knownFailureIds = knownFailureIdsByFile[fileName] ?? [];

	const failedCases = cases.filter((testCase) => !scoreCase(testCase, topics).isExact);

	expect(failedCases).toEqual(cases.filter(({ id }) => knownFailureIds.includes(id)));
});
