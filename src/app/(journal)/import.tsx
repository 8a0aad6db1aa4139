import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FilePickerScreen } from '@/components/import/file-picker-screen';
import { ImportWizard } from '@/components/import/import-wizard';
import { useSpreadsheetPicker } from '@/hooks/import/use-spreadsheet-picker';

export default function ImportRoute(): ReactNode {
	const { topicId } = useLocalSearchParams<{ topicId?: string }>();
	const { fileState, pickFile } = useSpreadsheetPicker();

	if (fileState.status !== 'ready') {
		return <FilePickerScreen fileState={fileState} onPickFile={pickFile} />;
	}
	return (
		<ImportWizard spreadsheet={fileState.spreadsheet} topicId={topicId} onPickFile={pickFile} />
	);
}
