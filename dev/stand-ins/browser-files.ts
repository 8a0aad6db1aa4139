import type { PickedDocument } from '@/adapters/document-picker';
import type { FileSystem } from '@/adapters/file-system';

export async function readBlob(fileSystem: FileSystem, fileUri: string): Promise<Blob> {
	const bytes = await fileSystem.readBytes(fileUri);
	return new Blob([bytes.slice()]);
}

export async function downloadFile(fileSystem: FileSystem, fileUri: string): Promise<void> {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(await readBlob(fileSystem, fileUri));
	link.download = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
	link.click();
	URL.revokeObjectURL(link.href);
}

/** Writes `bytes` to the cache directory under a unique name that ends in `name`. Returns its URI. */
export async function writeCacheFile(
	fileSystem: FileSystem,
	name: string,
	bytes: Uint8Array,
): Promise<string> {
	const fileUri = `${fileSystem.cacheDirectoryUri}/${crypto.randomUUID()}-${encodeURIComponent(name)}`;
	await fileSystem.writeFile(fileUri, bytes);
	return fileUri;
}

function chooseFile(acceptedTypes: string): Promise<File | undefined> {
	const input = document.createElement('input');
	Object.assign(input, { type: 'file', accept: acceptedTypes, hidden: true });
	document.body.append(input);

	return new Promise((resolve) => {
		function settleChoice(): void {
			input.remove();
			resolve(input.files?.[0]);
		}
		input.addEventListener('change', settleChoice);
		input.addEventListener('cancel', settleChoice);
		input.click();
	});
}

/** Copies the file that the user chooses to the cache directory. Resolves to undefined on cancel. */
export async function pickFile(
	fileSystem: FileSystem,
	acceptedTypes = '',
): Promise<PickedDocument | undefined> {
	const file = await chooseFile(acceptedTypes);
	if (!file) return undefined;
	const bytes = new Uint8Array(await file.arrayBuffer());
	return { uri: await writeCacheFile(fileSystem, file.name, bytes), name: file.name };
}
