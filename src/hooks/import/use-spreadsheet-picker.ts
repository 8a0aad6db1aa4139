import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { Spreadsheet } from '@/domain/import/sheet';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { openSpreadsheet } from '@/services/import/open-spreadsheet';

export type FileState =
	| { readonly status: 'idle' }
	| { readonly status: 'reading'; readonly fileName: string }
	| { readonly status: 'failed'; readonly error: unknown }
	| { readonly status: 'ready'; readonly spreadsheet: Spreadsheet };

interface SpreadsheetPicker {
	readonly fileState: FileState;
	/** Cancelling the picker keeps the current state. */
	readonly pickFile: () => void;
}

export function useSpreadsheetPicker(): SpreadsheetPicker {
	const { t } = useLingui();
	const adapters = useAdapters();
	const [fileState, setFileState] = useState<FileState>({ status: 'idle' });

	const pickAction = useAsyncAction(
		async () => {
			const document = await adapters.documentPicker.pickDocument();
			if (!document) return;
			setFileState({ status: 'reading', fileName: document.name });
			// Parsing is synchronous, so the spinner has to render first.
			await yieldToEventLoop();
			try {
				setFileState({
					status: 'ready',
					spreadsheet: await openSpreadsheet(adapters, document),
				});
			} catch (error) {
				adapters.errorLog.logError(error);
				adapters.haptics.playEffect('error');
				setFileState({ status: 'failed', error });
			}
		},
		t`Couldn’t open your files`,
	);

	return { fileState, pickFile: pickAction.run };
}
