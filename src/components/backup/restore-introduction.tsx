import FileArchive from 'lucide-react-native/icons/file-archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';

interface RestoreIntroductionProps {
	readonly onPickFile: () => void;
}

export function RestoreIntroduction({ onPickFile }: RestoreIntroductionProps): ReactNode {
	return (
		<ScrollBody footer={<Button label="Choose a backup" onPress={onPickFile} />}>
			<PageTitle title="Restore" subtitle="Bring your journal back from a backup." />
			<ListGroup>
				<ListRow
					icon={FileArchive}
					title="Pick your backup"
					description="The ZIP file that Tare exported."
				/>
				<ListRow
					icon={ListChecks}
					title="See what is in it"
					description="Nothing changes until you say so."
				/>
				<ListRow
					icon={NotebookText}
					title="Carry on logging"
					description="Topics, entries, photos, helpers, reminders and the messages you wrote come back."
				/>
			</ListGroup>
			<Notice icon={Lock}>
				The file is read on this phone, and nothing is sent to anyone.
			</Notice>
		</ScrollBody>
	);
}
