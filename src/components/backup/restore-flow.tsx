import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { ProgressMessage } from '@/components/ui/progress-message';
import { StateMessage } from '@/components/ui/state-message';
import { translateTitledMessage } from '@/components/ui/titled-message';
import { useBackupPicker } from '@/hooks/backup/use-backup-picker';
import type { RestoreAction } from '@/hooks/backup/use-restore-action';
import { useFormatter } from '@/hooks/use-formatter';
import type { OpenedBackup } from '@/services/backup/open-backup';

import { describeBackupError } from './backup-error-message';
import { RecoveryCodeForm } from './recovery-code-form';
import { RestoreIntroduction } from './restore-introduction';
import { RestoreResult } from './restore-result';

interface RestoreFlowProps {
	readonly restoreAction: RestoreAction;
	readonly renderSummary: (backup: OpenedBackup) => ReactNode;
	readonly resultFooter: ReactNode;
	readonly onBack: () => void;
}

/** The steps of a restore. It needs neither a route nor an open journal, so recovery can show it. */
export function RestoreFlow({
	restoreAction,
	renderSummary,
	resultFooter,
	onBack,
}: RestoreFlowProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { fileState, pickFile, unlockFile } = useBackupPicker();
	const { fraction, report } = restoreAction;

	if (report && fileState.status === 'opened') {
		return <RestoreResult backup={fileState.backup} report={report} footer={resultFooter} />;
	}
	if (fraction !== undefined) {
		return (
			<ProgressMessage
				title={t`Restoring…`}
				label={t`Keep Tare open until this finishes.`}
				fraction={fraction}
			/>
		);
	}
	return (
		<>
			<TopBar
				onBack={onBack}
				trailing={
					['locked', 'opened'].includes(fileState.status) && (
						<Button
							isCompact
							variant="ghost"
							label={t`Change file`}
							onPress={pickFile}
						/>
					)
				}
			/>
			{fileState.status === 'idle' && <RestoreIntroduction onPickFile={pickFile} />}
			{fileState.status === 'reading' && (
				<ProgressMessage
					title={t`Checking…`}
					label={fileState.fileName}
					fraction={fileState.fraction}
				/>
			)}
			{fileState.status === 'locked' && (
				<RecoveryCodeForm
					key={fileState.rejectedCode}
					fileName={fileState.document.name}
					rejectedCode={fileState.rejectedCode}
					onSubmit={(recoveryCode) => unlockFile(fileState.document, recoveryCode)}
				/>
			)}
			{fileState.status === 'failed' && (
				<ScrollBody>
					<StateMessage
						icon={FileX}
						{...translateTitledMessage(formatter, describeBackupError(fileState.error))}
					>
						<Button label={t`Choose a backup`} onPress={pickFile} />
					</StateMessage>
				</ScrollBody>
			)}
			{fileState.status === 'opened' && renderSummary(fileState.backup)}
		</>
	);
}
