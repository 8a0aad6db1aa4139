import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileIllustration } from '@/components/import/file-illustration';
import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { AsyncAction } from '@/hooks/use-async-action';

interface SetupIntroductionProps {
	readonly pickAction: AsyncAction;
}

export function SetupIntroduction({ pickAction }: SetupIntroductionProps): ReactNode {
	const { t } = useLingui();
	const footer = (
		<Button
			label={t`Choose a folder`}
			isPending={pickAction.isPending}
			onPress={pickAction.run}
		/>
	);
	return (
		<ScrollBody footer={footer}>
			<PageTitle
				title={t`Automatic backup`}
				subtitle={t`Keep your journal if you lose this phone.`}
			/>
			<FileIllustration color="green">
				<View className="items-center gap-2 p-4">
					<Icon icon={FolderLock} size={28} />
					<Text
						variant="smallLabel"
						maxFontSizeMultiplier={1}
					>{t`Your folder, your code`}</Text>
				</View>
			</FileIllustration>
			<ListGroup>
				<ListRow
					icon={Folder}
					title={t`You choose the folder`}
					description={t`Best on your cloud drive or an SD card. Tare uploads nothing itself.`}
				/>
				<ListRow
					icon={CalendarCheck}
					title={t`One copy a day`}
					description={t`While Tare is open, if something has changed.`}
				/>
				<ListRow
					icon={KeyRound}
					title={t`Only you can open it`}
					description={t`Each copy is encrypted with your recovery code.`}
				/>
			</ListGroup>
		</ScrollBody>
	);
}
