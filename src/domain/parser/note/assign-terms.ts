import { applyCorrections } from './apply-corrections';
import { assignByUnit, assignByUnitAndOrder, assignOutOfRange } from './assign-by-unit';
import { assignProducts } from './assign-products';
import { assignRuns } from './assign-runs';
import { assignScoresAndRates } from './assign-scores-and-rates';
import { type Assignment, Assignments } from './assignments';
import { bindBooleans } from './bind-booleans';
import { bindDates } from './bind-dates';
import { bindLabelLists } from './bind-label-lists';
import { bindLabels } from './bind-labels';
import { bindZeros } from './bind-zeros';
import { extractTextValues } from './extract-text-values';
import { ignoreDistractors } from './ignore-distractors';
import { ignoreOtherOccasions } from './ignore-other-occasions';
import { listUnitQuantities } from './list-unit-quantities';
import type { NoteContext } from './note-context';
import type { Term } from './term';

/** Assigns the terms of `note` to fields, from the strongest evidence to the weakest. */
export function assignTerms(
	allTerms: readonly Term[],
	note: string,
	context: NoteContext,
): Assignment[] {
	const assignments = new Assignments();
	const termsOutsideText = extractTextValues(allTerms, note, context, assignments);
	const terms = ignoreDistractors(
		ignoreOtherOccasions(applyCorrections(termsOutsideText)),
		context,
	);

	bindBooleans(terms, assignments);
	bindDates(terms, context, assignments);
	bindLabelLists(terms, assignments);
	bindLabels(terms, assignments);

	assignScoresAndRates(terms, context, assignments);
	assignProducts(terms, context, assignments);

	const unitQuantities = listUnitQuantities(terms, context, assignments);
	assignByUnit(unitQuantities, assignments);
	assignRuns(terms, context, assignments);
	assignByUnitAndOrder(unitQuantities, context, assignments);
	assignOutOfRange(unitQuantities, context, assignments);
	bindZeros(terms, assignments);
	return assignments.listInTextOrder();
}
