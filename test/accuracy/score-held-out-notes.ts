import { sum } from 'd3-array';

import { HELD_OUT_FIXTURES, scoreCase } from '../support/parser-fixtures';

function formatPercent(count, total) {
	return `${((100 * count) / total).toFixed(1)}%`;
}

console.table(
	HELD_OUT_FIXTURES.flatMap(({ fileName, modes, cases }) =>
		modes.map((mode) => {
			const scores = cases.map((testCase) => scoreCase(testCase, mode, cases));
			return {
				fileName,
				mode,
				caseCount: cases.length,
				exact: formatPercent(scores.filter(({ isExact }) => isExact).length, cases.length),
				precision: formatPercent(
					sum(scores, (score) => score.correctCount),
					sum(scores, (score) => score.filledCount),
				),
			};
		}),
	),
);
