import type { NoteContext } from '@/domain/parser/note/note-context';
import type { Term } from '@/domain/parser/note/term';

import { applyRestatements } from './apply-restatements';
import { checkTravelTimes } from './check-travel-times';
import { ignoreDistractors } from './ignore-distractors';
import { ignoreOtherOccasions, markOccasions } from './mark-occasions';

/** Returns `terms` with only those quantities that describe this entry. */
export function filterTerms(terms: readonly Term[], context: NoteContext): Term[] {
	const markedTerms = markOccasions(terms, context);
	const measurements = ignoreDistractors(markedTerms, context);
	const finalValues = applyRestatements(measurements);
	return checkTravelTimes(ignoreOtherOccasions(finalValues, context));
}
