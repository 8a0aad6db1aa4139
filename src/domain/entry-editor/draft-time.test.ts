import { isNoteRewritten } from './draft-time';

test.each([
	['18 g in, 4', '18 g in, 40 g out', false],
	['18 g in, 40 g out in 27 s', '18 g in, 41 g out in 27 s', false],
	['121/78 64', 'After lunch 121/78 64', false],
	['18 g in, 40 g out in 27 s', '18 g in, 36 g out in 31 s', true],
	['121/78 64', '', true],
	['Slept badly', 'Long walk', true],
])('counts the change from %p to %p as a rewrite: %p', (originalNote, note, expected) => {
	expect(isNoteRewritten(originalNote, note)).toBe(expected);
});
