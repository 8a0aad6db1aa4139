import type { DocumentPicker } from '@/adapters/document-picker';
import type { FileSystem } from '@/adapters/file-system';

import type { AnswerStore } from './answers';
import { downloadFile, pickFile } from './browser-files';

export function createPreviewDocumentPicker(
	fileSystem: FileSystem,
	answerStore: AnswerStore,
): DocumentPicker {
	return {
		pickDocument: () => pickFile(fileSystem),
		async saveDocument(fileUri) {
			if (answerStore.getState().saveDocumentResult === 'cancelled') return 'cancelled';
			await downloadFile(fileSystem, fileUri);
			return 'saved';
		},
	};
}
