import { createFakeAdapters } from '@test/fakes/create-fake-adapters';

import { createFileErrorLog, MAX_ERROR_RECORD_COUNT } from './file-error-log';

function buildError(code) {
	return Object.assign(new Error('failed'), { code, stack: '' });
}

async function readCodes(errorLog) {
	return (await errorLog.readRecords()).map(({ errors }) => errors[0].code);
}

test('lists the errors of an earlier start after newer ones', async () => {
	const adapters = createFakeAdapters();
	const firstLog = createFileErrorLog(adapters);
	firstLog.logError(buildError('FIRST'));
	await firstLog.readRecords();

	const secondLog = createFileErrorLog(adapters);
	secondLog.logError(buildError('SECOND'));

	expect(await readCodes(secondLog)).toEqual(['SECOND', 'FIRST']);
});

test('evicts the oldest record at the limit', async () => {
	const errorLog = createFileErrorLog(createFakeAdapters());
	const codes = Array.from({ length: MAX_ERROR_RECORD_COUNT + 1 }, (_, index) => `E${index}`);

	for (const code of codes) errorLog.logError(buildError(code));

	expect(await readCodes(errorLog)).toEqual(codes.slice(1).reverse());
});

test('counts a repeated error in one record', async () => {
	const errorLog = createFileErrorLog(createFakeAdapters());

	for (const code of ['RETRIED', 'OTHER', 'RETRIED']) errorLog.logError(buildError(code));

	expect(await errorLog.readRecords()).toMatchObject([
		{ occurrenceCount: 2, errors: [{ code: 'RETRIED' }] },
		{ occurrenceCount: 1, errors: [{ code: 'OTHER' }] },
	]);
});

test('starts the write before logError returns', async () => {
	const adapters = createFakeAdapters();
	const errorLog = createFileErrorLog(adapters);
	await errorLog.readRecords();
	const writeFile = jest.spyOn(adapters.fileSystem, 'writeFile');

	errorLog.logError(buildError('FATAL'));

	expect(writeFile).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('FATAL'));
});

test('keeps a record in memory when the file cannot be written', async () => {
	const adapters = createFakeAdapters();
	jest.spyOn(adapters.fileSystem, 'writeFile').mockRejectedValue(new Error('disk is full'));
	const errorLog = createFileErrorLog(adapters);

	errorLog.logError(buildError('ENOSPC'));

	expect(await readCodes(errorLog)).toEqual(['ENOSPC']);
});

test('writes no note, value, name, key or address that an error carries', async () => {
	const adapters = createFakeAdapters();
	const errorLog = createFileErrorLog(adapters);
	const secrets = ['felt dizzy', '121/78', 'Home barista', 'q'.repeat(43), 'club.example.org'];
	const text = secrets.join('\n');

	errorLog.logError(Object.assign(new Error(text, { cause: text }), { config: { url: text } }));
	await errorLog.readRecords();

	const { documentDirectoryUri, readText } = adapters.fileSystem;
	const content = await readText(`${documentDirectoryUri}/error-log.json`);
	expect(secrets.filter((secret) => content.includes(secret))).toEqual([]);
});

test('stays empty at the next start after clearRecords', async () => {
	const adapters = createFakeAdapters();
	const errorLog = createFileErrorLog(adapters);
	errorLog.logError(buildError('FIRST'));

	await errorLog.clearRecords();

	expect(await createFileErrorLog(adapters).readRecords()).toEqual([]);
});
