import { useLingui } from '@lingui/react/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileIllustration } from '@/components/import/file-illustration';
import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { BACKUP_FILE_STEM, formatArchiveName } from '@/domain/backup/archive-paths';
import { useCurrentTime } from '@/hooks/use-current-time';

interface RestoreIntroductionProps {
	readonly onPickFile: () => void;
}

export function RestoreIntroduction({ onPickFile }: RestoreIntroductionProps): ReactNode {
	const { t } = useLingui();
	const currentTime = useCurrentTime();
	return (
		<ScrollBody footer={<Button label={t`Choose a backup`} onPress={onPickFile} />}>
			<PageTitle title={t`Restore`} subtitle={t`Bring your journal back from a backup.`} />
			<FileIllustration color="blue">
				<View className="items-center gap-2 p-4">
					<Icon icon={FileArchive} size={28} />
					<Text variant="smallLabel" maxFontSizeMultiplier={1}>
						{formatArchiveName(BACKUP_FILE_STEM, currentTime)}
					</Text>
				</View>
			</FileIllustration>
			<ListGroup>
				<ListRow
					icon={FileArchive}
					title={t`Pick your backup`}
					description={t`A ZIP file that you exported, or an automatic copy.`}
				/>
				<ListRow
					icon={ListChecks}
					title={t`See what is in it`}
					description={t`Nothing changes until you say so.`}
				/>
				<ListRow
					icon={NotebookText}
					title={t`Carry on logging`}
					description={t`Topics, entries, photos, helpers, reminders and the messages you wrote come back.`}
				/>
			</ListGroup>
			<Notice
				icon={Lock}
			>{t`The file is read on this phone, and nothing is sent to anyone.`}</Notice>
		</ScrollBody>
	);
}
