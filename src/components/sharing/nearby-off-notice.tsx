import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { updateSettings } from '@/services/settings-service';
import { getSettings } from '@/stores/selectors';

/** Offers to turn Nearby on, where a send depends on it. Renders nothing while it is on. */
export function NearbyOffNotice(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const isEnabled = useJournal((state) => getSettings(state).isNearbyEnabled);
	const enableAction = useAsyncAction(
		() => updateSettings(services, { isNearbyEnabled: true }),
		t`Couldn’t turn on Nearby`,
	);

	if (isEnabled) return null;
	return (
		<View className="flex-row items-center gap-2">
			<View className="flex-1">
				<Notice icon={WifiOff}>{t`Nearby is off.`}</Notice>
			</View>
			<Pill
				label={t`Turn on`}
				accessibilityLabel={t`Turn on Nearby`}
				onPress={enableAction.run}
			/>
		</View>
	);
}
