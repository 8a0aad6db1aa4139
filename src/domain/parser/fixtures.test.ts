import { scoreCase, TUNING_FIXTURES } from '@test/support/parser-fixtures';

const runs = TUNING_FIXTURES.flatMap(({ fileName, modes, cases }) =>
	modes.map((mode) => [fileName, mode, cases]),
);

test.each(runs)('reads %s in the mode %s, apart from known failures', (_fileName, mode, cases) => {
	const failedCases = cases.filter((testCase) => !scoreCase(testCase, mode, cases).isExact);

	expect(failedCases).toEqual(cases.filter(({ failingModes }) => failingModes?.includes(mode)));
});
