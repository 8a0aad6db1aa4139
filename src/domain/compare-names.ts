const collator = new Intl.Collator(undefined, { numeric: true });

/** Sorts alphabetically, and digits by their value: "Phone 2" precedes "Phone 10". */
export function compareNames(left: string, right: string): number {
	return collator.compare(left, right);
}
