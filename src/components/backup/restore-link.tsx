import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill } from '@/components/ui/pill';

/** Floats over the top right corner of a banner that extends under the status bar. */
export function RestoreLink(): ReactNode {
	const { t } = useLingui();
	const { top } = useSafeAreaInsets();
	return (
		<View className="absolute right-4" style={{ top }}>
			<Pill
				icon={ArchiveRestore}
				label={t`Restore a backup`}
				onPress={() => router.push('/restore')}
			/>
		</View>
	);
}
