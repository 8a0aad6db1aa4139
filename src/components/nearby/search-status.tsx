import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/domain/time';
import { useNearby } from '@/hooks/nearby/use-nearby';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';

import { SearchIndicator } from './search-indicator';

/** Only the spinner stops after this. Discovery continues. */
const SEARCH_INDICATOR_DURATION_MS = 6 * SECOND_MS;

/** Replaces the list of discovered phones while it is empty. */
export function SearchStatus(): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();
	const hasFailed = useNearby((state) => state.discoveryErrorCode === 'failed');
	const hasPresentPeer = useNearby((state) => state.presentPeerKeys.size > 0);
	const [hasTimedOut, setHasTimedOut] = useState(false);
	const isSearching = !hasTimedOut && !hasFailed;

	useEffect(() => {
		if (hasTimedOut) return undefined;
		const timer = setTimeout(() => setHasTimedOut(true), SEARCH_INDICATOR_DURATION_MS);
		return () => clearTimeout(timer);
	}, [hasTimedOut]);

	function restartSearch(): void {
		setHasTimedOut(false);
		nearby.restartSearch();
	}

	function getTitle(): string {
		if (isSearching) return t`Looking for phones…`;
		if (hasFailed) return t`Couldn’t search this Wi-Fi`;
		return hasPresentPeer ? t`Nobody else found` : t`Nobody found`;
	}

	useAnnouncement(getTitle());

	return (
		<View className="items-center gap-3 py-4">
			<SearchIndicator isSearching={isSearching} />
			<View className="max-w-72">
				<Text variant="label" className="text-center">
					{getTitle()}
				</Text>
				<Text
					variant="small"
					tone="muted"
					className="text-center"
				>{t`To pair, open this screen on both phones, on the same Wi-Fi.`}</Text>
			</View>
			{!isSearching && (
				<Button
					isCompact
					variant="secondary"
					label={t`Search again`}
					onPress={restartSearch}
				/>
			)}
		</View>
	);
}
