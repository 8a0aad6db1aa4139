/** Set `nextDocument` to `{ name, content }`; without one, the user cancels. */
export function createFakeDocumentPicker(fileSystem) {
	const picker = {
		nextDocument: undefined,
		saveResult: 'saved',
		savedDocuments: [],
		async pickDocument() {
			const { nextDocument } = picker;
			return (
				nextDocument && {
					name: nextDocument.name,
					uri: fileSystem.addCachedFile(nextDocument.content),
				}
			);
		},
		async saveDocument(fileUri) {
			const document = {
				name: decodeURIComponent(fileUri.split('/').at(-1)),
				content: await fileSystem.readBytes(fileUri),
			};
			if (picker.saveResult === 'saved') picker.savedDocuments.push(document);
			return picker.saveResult;
		},
	};
	return picker;
}
