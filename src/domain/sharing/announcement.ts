import type { Person } from './destination';

/** What a person's app last said that it understands. */
export interface Announcement {
	/** `getDestinationKey(person)`. */
	readonly id: string;
	readonly person: Person;
	/** Empty if the person runs 1.0. */
	readonly capabilities: readonly string[];
}
