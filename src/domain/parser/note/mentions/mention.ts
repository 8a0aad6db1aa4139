import type { NoteField } from '@/domain/parser/note/note-field';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import type { NoteQuantity, QuantityTerm } from '@/domain/parser/note/term';

/** Evidence that a mention is a value of `field`. */
export interface FieldLink {
	readonly field: NoteField;
	readonly features: readonly Feature[];
	/** The label is beside the value, or a notation implies it. */
	readonly isDirect: boolean;
	/** The label can belong to no other value. */
	readonly isExclusive: boolean;
}

/** One quantity of a note, with all that its surroundings tell about it. */
export interface Mention {
	readonly term: QuantityTerm;
	/** That of `term`, unless it inherits a unit. */
	quantity: NoteQuantity;
	/** The index of `term` in the note's terms. */
	readonly index: number;
	readonly previous: Mention | undefined;
	/** How the mention continues a run of values: "120/80" or "120 80". */
	readonly joint: 'operator' | 'list' | undefined;
	links: FieldLink[];
	/** Features that hold for every field. */
	readonly cues: Feature[];
	/** Features that hold for every field without a direct link. */
	readonly unlabelledCues: Feature[];
}

const EXCLUDING_CUES: readonly Feature[] = [
	'plan',
	'hypothetical',
	'otherValue',
	'otherDay',
	'change',
];

/** Returns whether a cue marks the value as not the entry's own, so that the next may replace it. */
export function isExcluded({ cues }: Mention): boolean {
	return cues.some((cue) => EXCLUDING_CUES.includes(cue));
}

/** Returns the cues that make a number an identifier or a count of something else. */
export function listNonValueCues({ unlabelledCues }: Mention): Feature[] {
	return unlabelledCues.filter((cue) => cue === 'identifier' || cue === 'countOfOtherNoun');
}

export function createNotationLink(field: NoteField): FieldLink {
	return { field, features: ['impliedLabel'], isDirect: true, isExclusive: true };
}
