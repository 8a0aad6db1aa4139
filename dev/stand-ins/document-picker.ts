import type { DocumentPicker } from '@/adapters/document-picker';
import type { FileSystem } from '@/adapters/file-system';

import type { AnswerStore } from './answers';
import { pickFile, readBlob } from './browser-files';

export function createPreviewDocumentPicker(
	fileSystem: FileSystem,
	answerStore: AnswerStore,
): DocumentPicker {
	return {
		pickDocument: () => pickFile(fileSystem),
		async saveDocument(fileUri) {
			if (answerStore.getState().saveDocumentResult === 'cancelled') return 'cancelled';

			const link = document.createElement('a');
			link.href = URL.createObjectURL(await readBlob(fileSystem, fileUri));
			link.download = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
			link.click();
			URL.revokeObjectURL(link.href);
			return 'saved';
		},
	};
}
