import { assignByUnit, assignByUnitAndOrder, assignOutOfRange } from './assign/assign-by-unit';
import { assignLoneNumbers } from './assign/assign-lone-numbers';
import { assignProducts } from './assign/assign-products';
import { assignRuns } from './assign/assign-runs';
import { assignScoresAndRates } from './assign/assign-scores-and-rates';
import { listUnitQuantities } from './assign/list-unit-quantities';
import { retractDisputedValues } from './assign/retract-disputed-values';
import { type Assignment, Assignments } from './assignments';
import { bindBooleans } from './bind/bind-booleans';
import { bindDates } from './bind/bind-dates';
import { bindLabelLists } from './bind/bind-label-lists';
import { bindLabels } from './bind/bind-labels';
import { bindZeros } from './bind/bind-zeros';
import { extractTextValues } from './filter/extract-text-values';
import { filterTerms } from './filter/filter-terms';
import type { NoteContext } from './note-context';
import type { Term } from './term';

/** Assigns the terms of `note` to fields, from the strongest evidence to the weakest. */
export function assignTerms(
	allTerms: readonly Term[],
	note: string,
	context: NoteContext,
): Assignment[] {
	const assignments = new Assignments(context.decimalSeparator);
	const termsOutsideText = extractTextValues(allTerms, note, context, assignments);
	const terms = filterTerms(termsOutsideText, context);

	bindBooleans(terms, assignments);
	bindDates(terms, context, assignments);
	bindLabelLists(terms, assignments);
	const weakLinks = bindLabels(terms, assignments);

	assignScoresAndRates(terms, context, assignments);
	assignProducts(terms, context, assignments);

	const unitQuantities = listUnitQuantities(terms, context, assignments);
	assignByUnit(unitQuantities, weakLinks, assignments);
	assignRuns(terms, context, assignments);
	assignLoneNumbers(terms, context, assignments);
	assignByUnitAndOrder(unitQuantities, context, assignments);
	assignOutOfRange(unitQuantities, context, assignments);

	bindZeros(terms, assignments);
	retractDisputedValues(terms, assignments);
	return assignments.listInTextOrder();
}
