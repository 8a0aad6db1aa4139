import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { QuarantineDetails } from '@/components/recovery/quarantine-details';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useJournal } from '@/hooks/use-journal';

export default function QuarantineScreen(): ReactNode {
	const { t } = useLingui();
	const hasPages = useJournal((state) => state.quarantinedPages.size > 0);
	return (
		<Screen>
			<TopBar />
			{hasPages ? (
				<QuarantineDetails />
			) : (
				<ScrollBody>
					<StateMessage
						icon={CircleCheck}
						title={t`Nothing is set aside`}
						description={t`Tare can read all of your journal.`}
					>
						<Button label={t`Done`} onPress={navigateBack} />
					</StateMessage>
				</ScrollBody>
			)}
		</Screen>
	);
}
