import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/layout/navigate-back';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useBanner } from '@/hooks/use-banner';
import { useFormatter } from '@/hooks/use-formatter';
import { updateTopicView } from '@/services/topic/topic-view-service';

/**
 * Returns a function that closes the editor after saving. One entry opens its detail. Several return
 * to the previous screen, with a banner that leads to the topic's entries.
 */
export function useShowNewEntries(topic: Topic): (entryIds: readonly string[]) => void {
	const { t } = useLingui();
	// Entry detail previews the first saved entry as a post to this community.
	const { postTo } = useLocalSearchParams<{ postTo?: string }>();
	const services = useServices();
	const formatter = useFormatter();
	const showBanner = useBanner();

	function openTopicEntries(): void {
		void updateTopicView(services, topic.id, { tab: 'entries' })
			.catch(services.adapters.errorLog.logError)
			.then(() => router.push(`/topic/${topic.id}`));
	}

	return (entryIds) => {
		const [firstId = ''] = entryIds;
		if (entryIds.length === 1 || postTo) {
			router.replace({ pathname: `/entry/${firstId}`, params: { postTo } });
			return;
		}
		navigateBack();
		const entryCount = entryIds.length;
		const count = formatter.formatNumber(entryCount);
		const topicName = topic.name;
		showBanner({
			title: t`${plural(entryCount, {
				one: `Saved ${count} entry in ${topicName}`,
				other: `Saved ${count} entries in ${topicName}`,
			})}`,
			action: {
				label: t({ message: 'View', context: 'Verb: show the saved entries' }),
				onPress: openTopicEntries,
			},
		});
	};
}
