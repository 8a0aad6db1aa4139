import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

/** "sourceName" or "BodyMass", but not "pH". */
const CAMEL_CASE_PATTERN = /^[A-Za-z][a-z]{2,}(?:[A-Z][a-z]+)+$/;

/** Turns "body_weight" or "bodyWeight" into "Body weight", without the words beyond the length limit. */
export function formatName(text: string): string {
	const name = CAMEL_CASE_PATTERN.test(text)
		? text.replace(/\B[A-Z]/g, ' $&').toLowerCase()
		: text.replace(/[_\s]+/g, ' ').trim();
	const isLowercase = name === name.toLowerCase();
	const capitalizedName = isLowercase ? name.charAt(0).toUpperCase() + name.slice(1) : name;
	if (capitalizedName.length <= MAX_NAME_LENGTH) return capitalizedName;
	const spaceIndex = capitalizedName.lastIndexOf(' ', MAX_NAME_LENGTH);
	return capitalizedName.slice(0, spaceIndex > 0 ? spaceIndex : MAX_NAME_LENGTH);
}
