import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';

import { FIXTURE_DIRECTORY, readFixture, scoreCase } from '../support/parser-fixtures';

for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, 'held-out'))) {
	const { topics, cases } = readFixture(`held-out/${fileName}`);
	const scores = cases.map((testCase) => scoreCase(testCase, topics));
	const exactCount = scores.filter(({ isExact }) => isExact).length;
	const correctCount = sum(scores, (score) => score.correctCount);
	const filledCount = sum(scores, (score) => score.filledCount);
	const caseKind = cases[0].lines ? 'screenshots' : 'notes';
	console.log(
		`${fileName}: ${exactCount} of ${cases.length} ${caseKind} exact, ${correctCount} of ${filledCount} filled values right`,
	);
}
