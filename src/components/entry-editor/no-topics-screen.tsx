import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

export function NoTopicsScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody>
				<StateMessage
					icon={Layers}
					title={t`Start with a topic`}
					description={t`A topic says what you measure, so Tare knows which values to look for.`}
				>
					<Button label={t`New topic`} onPress={() => router.replace('/topic/new')} />
				</StateMessage>
			</ScrollBody>
		</Screen>
	);
}
