import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { MAX_ROW_COUNT } from '@/domain/import/limits';
import type { FileState } from '@/hooks/import/use-spreadsheet-picker';
import { useFormatter } from '@/hooks/use-formatter';

import { describeFileError } from './file-error-message';

interface FilePickerScreenProps {
	readonly fileState: FileState;
	readonly onPickFile: () => void;
}

function Introduction(): ReactNode {
	const { formatNumber } = useFormatter();
	return (
		<>
			<PageTitle title="Import" subtitle="Bring in older records from a spreadsheet." />
			<ListGroup>
				<ListRow
					icon={FileSpreadsheet}
					title="Pick a file and a topic"
					description={`CSV or XLSX, up to ${formatNumber(MAX_ROW_COUNT)} rows.`}
				/>
				<ListRow
					icon={Columns3}
					title="Match the columns"
					description="Tare suggests a match and converts units."
				/>
				<ListRow
					icon={ListChecks}
					title="Check your rows"
					description="Nothing is added until you say so."
				/>
			</ListGroup>
			<Notice icon={Lock}>
				The file is read on this phone. Imported entries are Only me.
			</Notice>
		</>
	);
}

export function FilePickerScreen({ fileState, onPickFile }: FilePickerScreenProps): ReactNode {
	const formatter = useFormatter();
	const { status } = fileState;
	const footer = status === 'idle' && <Button label="Choose a file" onPress={onPickFile} />;
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={footer}>
				{status === 'idle' && <Introduction />}
				{status === 'reading' && (
					<LoadingMessage label={`Reading ${fileState.fileName}…`} />
				)}
				{status === 'failed' && (
					<StateMessage icon={FileX} {...describeFileError(formatter, fileState.error)}>
						<Button label="Choose another file" onPress={onPickFile} />
					</StateMessage>
				)}
			</ScrollBody>
		</Screen>
	);
}
