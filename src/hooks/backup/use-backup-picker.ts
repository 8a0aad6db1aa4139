import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import type { PickedDocument } from '@/adapters/document-picker';
import { RecoveryCodeError } from '@/domain/backup/backup-error';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { closeBackup, openBackup, type OpenedBackup } from '@/services/backup/open-backup';

type BackupFileState =
	| { readonly status: 'idle' }
	| { readonly status: 'reading'; readonly fileName: string; readonly fraction: number }
	| {
			readonly status: 'locked';
			readonly document: PickedDocument;
			readonly rejectedCode?: string;
	  }
	| { readonly status: 'failed'; readonly error: unknown }
	| { readonly status: 'opened'; readonly backup: OpenedBackup };

interface BackupPicker {
	readonly fileState: BackupFileState;
	readonly pickFile: () => void;
	readonly unlockFile: (document: PickedDocument, recoveryCode: string) => void;
}

/** Picks and validates a backup. Its extracted files are deleted when the screen closes. */
export function useBackupPicker(): BackupPicker {
	const { t } = useLingui();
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

	function showError(error: unknown, document: PickedDocument, recoveryCode?: string): void {
		if (error instanceof RecoveryCodeError) {
			setFileState({ status: 'locked', document, rejectedCode: recoveryCode });
			return;
		}
		adapters.errorLog.logError(error);
		adapters.haptics.playEffect('error');
		setFileState({ status: 'failed', error });
	}

	function openDocument(document: PickedDocument, recoveryCode?: string): Promise<void> {
		const onProgress = (fraction: number): void =>
			setFileState({ status: 'reading', fileName: document.name, fraction });
		onProgress(0);
		const backupPromise = openBackup(adapters, document.uri, { recoveryCode, onProgress });
		setPendingBackup(backupPromise);
		return backupPromise.then(
			(backup) => setFileState({ status: 'opened', backup }),
			(error: unknown) => showError(error, document, recoveryCode),
		);
	}

	const pickAction = useAsyncAction(
		async () => {
			const document = await adapters.documentPicker.pickDocument();
			if (document) await openDocument(document);
		},
		t`Couldn’t open the file`,
	);
	const unlockAction = useAsyncAction(openDocument, t`Couldn’t open the file`);

	return { fileState, pickFile: () => pickAction.run(), unlockFile: unlockAction.run };
}
