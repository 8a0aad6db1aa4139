import { base32crockford } from '@scure/base';

/** 120 bits. ZIP derives its key with only 1,000 rounds, so the code itself must resist guessing. */
export const RECOVERY_CODE_BYTE_LENGTH = 15;
export const RECOVERY_CODE_LENGTH = 24;

const GROUP_SEPARATOR = '-';

function insertSeparators(characters: string): string {
	return characters.replace(/.{4}(?!$)/g, `$&${GROUP_SEPARATOR}`);
}

/** Returns the archive's password: six groups of four characters. */
export function createRecoveryCode(randomBytes: Uint8Array): string {
	return insertSeparators(base32crockford.encode(randomBytes));
}

/** Accepts any case, any separators, and O, I and L for the digits that they resemble. */
export function parseRecoveryCode(text: string): string | undefined {
	const characters = text
		.toUpperCase()
		.replace(/[^A-Z\d]/g, '')
		.replace(/O/g, '0')
		.replace(/[IL]/g, '1');
	return characters.length === RECOVERY_CODE_LENGTH ? insertSeparators(characters) : undefined;
}

export function splitRecoveryCode(recoveryCode: string): string[] {
	return recoveryCode.split(GROUP_SEPARATOR);
}
