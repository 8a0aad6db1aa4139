import { createRecoveryCode, parseRecoveryCode, RECOVERY_CODE_BYTE_LENGTH } from './recovery-code';

const RECOVERY_CODE = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';

test('encodes 120 bits in six groups', () => {
	const bytes = new Uint8Array(RECOVERY_CODE_BYTE_LENGTH).fill(255);

	expect(createRecoveryCode(bytes)).toBe('ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ');
});

test.each([
	RECOVERY_CODE,
	'01abcdefghjkmnpqrstvwxyz',
	' Olab cdef ghjk\nmnpq – rstv wxyz. ',
	'OIAB-CDEF-GHJK-MNPQ-RSTV-WXYZ',
])('parses %j', (text) => {
	expect(parseRecoveryCode(text)).toBe(RECOVERY_CODE);
});

test.each(['', RECOVERY_CODE.slice(1), `${RECOVERY_CODE}2`])('rejects the length of %j', (text) => {
	expect(parseRecoveryCode(text)).toBeUndefined();
});
