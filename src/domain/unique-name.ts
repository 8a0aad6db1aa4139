const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns equal keys for names that a case-insensitive file system treats as one. */
function getComparisonKey(name: string): string {
	return name.trim().toLowerCase().toUpperCase().normalize();
}

export function isNameUsed(name: string, usedNames: readonly string[]): boolean {
	return usedNames.map(getComparisonKey).includes(getComparisonKey(name));
}

/** Returns `name`, or `name` with the lowest number from 2 that makes it differ from `usedNames`. */
export function createUniqueName(
	name: string,
	usedNames: readonly string[],
	maxLength = Infinity,
): string {
	const usedKeys = new Set(usedNames.map(getComparisonKey));
	let uniqueName = name;
	for (let copyNumber = 2; usedKeys.has(getComparisonKey(uniqueName)); copyNumber += 1) {
		const suffix = ` ${copyNumber}`;
		uniqueName =
			name.slice(0, maxLength - suffix.length).replace(SPLIT_SURROGATE_PATTERN, '') + suffix;
	}
	return uniqueName;
}
