import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useJournal } from '@/hooks/use-journal';

import { navigateBack } from './navigate-back';
import { Screen } from './screen';
import { ScrollBody } from './scroll-body';
import { TopBar } from './top-bar';

interface NotFoundScreenProps {
	readonly title: string;
	readonly description?: string;
}

/** Stands in for a screen whose record is absent. It shows a spinner until the full load ends. */
export function NotFoundScreen({ title, description }: NotFoundScreenProps): ReactNode {
	const { t } = useLingui();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				{isFullyLoaded ? (
					<StateMessage
						icon={SearchX}
						title={title}
						description={description ?? t`It may have been deleted.`}
					>
						<Button label={t`Go back`} onPress={navigateBack} />
					</StateMessage>
				) : (
					<LoadingMessage label={t`Opening your journal…`} />
				)}
			</ScrollBody>
		</Screen>
	);
}
