import { InvalidArgumentError } from 'commander';

import { idSchema } from '@tare/protocol/primitives';

export function createIntegerParser(max: number): (text: string) => number {
	return (text) => {
		const value = Number(text);
		if (Number.isInteger(value) && value >= 1 && value <= max) return value;
		throw new InvalidArgumentError(`Expected an integer from 1 to ${max}.`);
	};
}

export function parseIdArgument(text: string): string {
	if (idSchema.safeParse(text).success) return text;
	throw new InvalidArgumentError('Expected an id from the list command.');
}
