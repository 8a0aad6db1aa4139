import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { translateTitledMessage } from '@/components/ui/titled-message';
import type { FileState } from '@/hooks/import/use-spreadsheet-picker';
import { useFormatter } from '@/hooks/use-formatter';

import { describeFileError } from './file-error-message';
import { ImportIntroduction } from './import-introduction';

interface FilePickerScreenProps {
	readonly fileState: FileState;
	readonly onPickFile: () => void;
}

export function FilePickerScreen({ fileState, onPickFile }: FilePickerScreenProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { status } = fileState;
	const fileName = status === 'reading' ? fileState.fileName : '';
	const footer = status === 'idle' && <Button label={t`Choose a file`} onPress={onPickFile} />;
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={footer}>
				{status === 'idle' && <ImportIntroduction />}
				{status === 'reading' && <LoadingMessage label={t`Reading ${fileName}…`} />}
				{status === 'failed' && (
					<StateMessage
						icon={FileX}
						{...translateTitledMessage(
							formatter,
							describeFileError(formatter, fileState.error),
						)}
					>
						<Button label={t`Choose another file`} onPress={onPickFile} />
					</StateMessage>
				)}
			</ScrollBody>
		</Screen>
	);
}
