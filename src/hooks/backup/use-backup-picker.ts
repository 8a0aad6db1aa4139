import { useEffect, useState } from 'react';

import type { PickedDocument } from '@/adapters/document-picker';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { closeBackup, openBackup, type OpenedBackup } from '@/services/backup/open-backup';

type BackupFileState =
	| { readonly status: 'idle' }
	| { readonly status: 'reading'; readonly fileName: string; readonly fraction: number }
	| { readonly status: 'failed'; readonly error: unknown }
	| { readonly status: 'opened'; readonly backup: OpenedBackup };

interface BackupPicker {
	readonly fileState: BackupFileState;
	readonly pickFile: () => void;
}

/** Picks and validates a backup. Its extracted files are deleted when the screen closes. */
export function useBackupPicker(): BackupPicker {
	const adapters = useAdapters();
	const [fileState, setFileState] = useState<BackupFileState>({ status: 'idle' });
	const [pendingBackup, setPendingBackup] = useState<Promise<OpenedBackup>>();

	useEffect(
		() => () => {
			// A backup that failed to open has no files.
			void Promise.allSettled([
				pendingBackup?.then((backup) => closeBackup(adapters, backup)),
			]);
		},
		[adapters, pendingBackup],
	);

	function openDocument({ uri, name: fileName }: PickedDocument): Promise<OpenedBackup> {
		const showProgress = (fraction: number): void =>
			setFileState({ status: 'reading', fileName, fraction });
		showProgress(0);
		const backupPromise = openBackup(adapters, uri, showProgress);
		setPendingBackup(backupPromise);
		return backupPromise;
	}

	function showError(error: unknown): void {
		adapters.errorLog.logError(error);
		adapters.haptics.playEffect('error');
		setFileState({ status: 'failed', error });
	}

	const pickAction = useAsyncAction(async () => {
		const document = await adapters.documentPicker.pickDocument();
		if (!document) return;
		await openDocument(document).then(
			(backup) => setFileState({ status: 'opened', backup }),
			showError,
		);
	}, 'Couldn’t open the file');

	return { fileState, pickFile: () => pickAction.run() };
}
