import { DatabaseWriteError, InvalidInputError, RecordNotFoundError } from '@/domain/errors';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';

import { classifyFailure } from './classify-failure';

const writeError = new DatabaseWriteError(new Error('setMany failed'));

test.each([
	['not-found', new RecordNotFoundError('topics', 'topic-1'), 0],
	['invalid-input', new InvalidInputError('entry', [{ code: 'required' }]), 0],
	['not-shared', new SharingForbiddenError('entry has no grant'), 0],
	['storage-full', writeError, 4096],
	['storage-full', new Error('write failed'), 4096],
	['write-failed', writeError, 1e9],
	['unexpected', new TypeError('value is undefined'), 1e9],
])('returns "%s" for %s with %d free bytes', async (expectedKind, error, freeByteLength) => {
	const fileSystem = { getFreeByteLength: async () => freeByteLength };

	expect(await classifyFailure(error, fileSystem)).toBe(expectedKind);
});

test('does not blame free space that cannot be measured', async () => {
	const fileSystem = { getFreeByteLength: () => Promise.reject(new Error('statfs failed')) };

	expect(await classifyFailure(writeError, fileSystem)).toBe('write-failed');
});
