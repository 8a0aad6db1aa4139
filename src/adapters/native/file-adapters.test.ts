import {
	listContents,
	unzip,
	unzipWithPassword,
	zip,
	zipWithPassword,
} from 'react-native-zip-archive';

import { createNativeFileSystem } from './native-file-system';
import { createNativeZipArchive } from './native-zip-archive';

// jest-expo replaces expo-file-system's native module with the library's own in-memory one.
jest.mock('react-native-zip-archive');

const fileSystem = createNativeFileSystem();
const directoryUri = `${fileSystem.documentDirectoryUri}/test`;
const fileUri = `${directoryUri}/nested/backup.zip`;

afterEach(async () => {
	jest.clearAllMocks();
	await fileSystem.deletePath(directoryUri);
});

describe('file system', () => {
	test('gives directory URIs without a trailing slash', () => {
		expect(fileSystem.documentDirectoryUri).toMatch(/^file:.*[^/]$/);
		expect(fileSystem.cacheDirectoryUri).toMatch(/^file:.*[^/]$/);
	});

	test('writes bytes below directories that do not exist yet', async () => {
		await fileSystem.writeFile(fileUri, Uint8Array.of(1, 2, 3));

		expect(await fileSystem.readBytes(fileUri)).toEqual(Uint8Array.of(1, 2, 3));
	});

	test('overwrites the target of a copy', async () => {
		await fileSystem.writeFile(fileUri, 'old');
		await fileSystem.writeFile(`${directoryUri}/source`, 'new');

		await fileSystem.copyFile(`${directoryUri}/source`, fileUri);

		expect(await fileSystem.readText(fileUri)).toBe('new');
	});

	test('lists decoded names', async () => {
		await fileSystem.writeFile(`${directoryUri}/${encodeURIComponent('50% #1.csv')}`, '');

		expect(await fileSystem.listNames(directoryUri)).toEqual(['50% #1.csv']);
	});

	test('lists nothing in an absent directory', async () => {
		expect(await fileSystem.listNames(directoryUri)).toEqual([]);
	});

	test.each([
		['a file', fileUri],
		['a directory with its contents', directoryUri],
	])('deletes %s', async (_description, uri) => {
		await fileSystem.writeFile(fileUri, 'content');

		await fileSystem.deletePath(uri);

		expect(await fileSystem.getByteLength(fileUri)).toBeUndefined();
	});

	test('ignores the deletion of an absent path', async () => {
		await expect(fileSystem.deletePath(fileUri)).resolves.toBeUndefined();
	});

	test('gives an empty file a length of zero', async () => {
		await fileSystem.writeFile(fileUri, '');

		expect(await fileSystem.getByteLength(fileUri)).toBe(0);
	});
});

describe('ZIP archive', () => {
	const zipArchive = createNativeZipArchive();

	beforeEach(() => {
		listContents.mockResolvedValue([
			{ path: 'data.json', size: 9, isDirectory: false },
			{ path: 'photos/', size: 0, isDirectory: true },
			{ path: 'photos/a.jpg', size: 20, isDirectory: false },
			{ path: 'photos/b.jpg', size: 30, isDirectory: false },
		]);
	});

	test('passes decoded paths to the library', async () => {
		await zipArchive.listItems('file:///cache/Tare%20backup.zip');

		expect(listContents).toHaveBeenCalledWith('/cache/Tare backup.zip');
	});

	test('deletes an existing archive instead of adding to it', async () => {
		await fileSystem.writeFile(fileUri, 'old');

		await zipArchive.createArchive('file:///source', fileUri);

		expect(await fileSystem.getByteLength(fileUri)).toBeUndefined();
		expect(zip).toHaveBeenCalledWith('/source', new URL(fileUri).pathname);
	});

	test('lists files with their sizes, and no directories', async () => {
		expect(await zipArchive.listItems(fileUri)).toEqual([
			{ path: 'data.json', uncompressedByteLength: 9 },
			{ path: 'photos/a.jpg', uncompressedByteLength: 20 },
			{ path: 'photos/b.jpg', uncompressedByteLength: 30 },
		]);
	});

	test('selects single files of a partly requested directory', async () => {
		await zipArchive.extractItems('file:///a.zip', ['photos/a.jpg'], 'file:///output');

		expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', { entries: ['photos/a.jpg'] });
	});

	test('selects a fully requested directory by its name', async () => {
		const paths = ['data.json', 'photos/a.jpg', 'photos/b.jpg'];

		await zipArchive.extractItems('file:///a.zip', paths, 'file:///output');

		expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', {
			entries: ['data.json', 'photos'],
		});
	});

	test('encrypts with AES-256 instead of the default ZipCrypto', async () => {
		await zipArchive.createArchive('file:///source', fileUri, 'code');

		expect(zipWithPassword.mock.lastCall.slice(2)).toEqual(['code', 'AES-256']);
	});

	test('extracts a selection with a password', async () => {
		await zipArchive.extractItems('file:///a.zip', ['data.json'], 'file:///output', 'code');

		expect(unzipWithPassword).toHaveBeenCalledWith('/a.zip', '/output', 'code', {
			entries: ['data.json'],
		});
	});

	test('extracts nothing for an empty selection', async () => {
		await zipArchive.extractItems(fileUri, [], directoryUri);

		expect(unzip).not.toHaveBeenCalled();
	});
});
