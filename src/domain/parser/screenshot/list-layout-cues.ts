import { type Feature, listActiveFeatures } from '@/domain/parser/note/score/feature-weights';

import { isMuchTaller, isSameRow } from './frame-geometry';
import type { Statement } from './list-statements';

const BARE_NUMBER_PATTERN = /^-?\d+(?:[.,:]\d+)?$/;

/** Orders the statements for one field: the plainest caption, the largest text, the current, the first. */
function compareStatements(first: Statement, second: Statement): number {
	return (
		first.unknownWordCount - second.unknownWordCount ||
		Number(isMuchTaller(second.frame, first.frame)) -
			Number(isMuchTaller(first.frame, second.frame)) ||
		Number(first.isPartial) - Number(second.isPartial) ||
		(second.label ?? '').split(' ').length - (first.label ?? '').split(' ').length ||
		Number(second.isCurrent) - Number(first.isCurrent) ||
		(isSameRow(first.frame, second.frame)
			? first.frame.left - second.frame.left
			: first.frame.top - second.frame.top)
	);
}

/** Returns what a statement's caption, size and position tell about whether it is the screen's result. */
export function listLayoutCues(statement: Statement, statements: readonly Statement[]): Feature[] {
	const { frame, label, dimension, unknownWordCount } = statement;
	const isLargest =
		statements.length > 1 &&
		statements.every((other) => other === statement || isMuchTaller(frame, other.frame));
	return listActiveFeatures({
		smallerText: statements.some(
			(other) =>
				dimension !== undefined &&
				other.dimension === dimension &&
				isMuchTaller(other.frame, frame),
		),
		repeatedCaption: statements.some(
			(other) => other.kind === statement.kind && compareStatements(other, statement) < 0,
		),
		qualifiedCaption: label !== undefined && unknownWordCount > 0,
		// The words beside the largest value are often a title: "Ride complete".
		unknownCaption: label === undefined && unknownWordCount > 0 && !isLargest,
		uncaptionedNumber: label === undefined && BARE_NUMBER_PATTERN.test(statement.text),
	});
}
