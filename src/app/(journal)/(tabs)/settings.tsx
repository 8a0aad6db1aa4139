import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackupSection } from '@/components/backup/backup-section';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { AppLockRow } from '@/components/settings/app-lock-row';
import { DeleteAccountRow } from '@/components/settings/delete-account-row';
import { LanguageRow } from '@/components/settings/language-row';
import { ProfileCard } from '@/components/settings/profile-card';
import { ThemeSection } from '@/components/settings/theme-section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export default function SettingsScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<Screen>
			<ScrollBody>
				<View className="gap-4 pt-4">
					<View className="gap-2">
						<PageTitle title={t`Settings`} />
						<ProfileCard />
					</View>
					<ThemeSection />
					<Section title={t`Journal`}>
						<ListGroup>
							<ListRow
								icon={Bell}
								title={t`Alerts and reminders`}
								onPress={() => router.push('/alerts')}
							/>
							<ListRow
								icon={FileSpreadsheet}
								title={t`Import a spreadsheet`}
								onPress={() => router.push('/import')}
							/>
							<AppLockRow />
						</ListGroup>
					</Section>
					<BackupSection />
					<Section title={t`Tare`}>
						<ListGroup>
							<LanguageRow />
							<ListRow
								icon={Info}
								title={t`About`}
								description={t`What happens to your data`}
								onPress={() => router.push('/about')}
							/>
							<DeleteAccountRow />
						</ListGroup>
					</Section>
				</View>
			</ScrollBody>
		</Screen>
	);
}
