/**
 * `directories` maps each reference to its files by name; phones can share it, and a directory that
 * is absent from it is unavailable. The user picks `nextName`, or cancels without one.
 */
export function createFakeExternalStorage(fileSystem) {
	function getFiles(reference) {
		if (!storage.directories.has(reference)) throw new Error(`no directory at "${reference}"`);
		return storage.directories.get(reference);
	}

	const storage = {
		directories: new Map([['Backups', new Map()]]),
		nextName: 'Backups',
		pickDirectory: async () =>
			storage.nextName && { reference: storage.nextName, name: storage.nextName },
		releaseDirectories: jest.fn(async () => undefined),
		listNames: async (reference) => [...getFiles(reference).keys()],
		async exportArchive(reference, fileName, sourceUri) {
			getFiles(reference).set(fileName, await fileSystem.readBytes(sourceUri));
		},
		importFile: async (reference, fileName, targetUri) =>
			fileSystem.writeFile(targetUri, getFiles(reference).get(fileName)),
		async deleteFile(reference, fileName) {
			getFiles(reference).delete(fileName);
		},
	};
	return storage;
}
