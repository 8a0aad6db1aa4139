import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { formatList } from '@/components/ui/common-text';
import type { Formatter } from '@/domain/format/formatter';
import { listTopicLinks } from '@/domain/shared-topic/partner-link';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useFormatter } from '@/hooks/use-formatter';
import { deleteTopic } from '@/services/topic/topic-service';
import { getTopicEntryList } from '@/stores/selectors';

function describeDeletion(formatter: Formatter, entryCount: number): string {
	if (entryCount === 0)
		return formatter.translate(
			msg`It has no entries. Its helpers and reminders are deleted with it.`,
		);
	const count = formatter.formatNumber(entryCount);
	return formatter.translate(
		msg`${plural(entryCount, {
			one: `This erases its ${count} entry from this phone, with its photos, helpers and reminders. It can’t be undone. Copies you already shared remain.`,
			other: `This erases its ${count} entries from this phone, with its photos, helpers and reminders. It can’t be undone. Copies you already shared remain.`,
		})}`,
	);
}

/**
 * Returns a function that deletes a topic once the owner confirms. Its `onConfirm` runs before the
 * deletion, so that the topic's screens close while they still have their content.
 */
export function useTopicDeletion(): (topic: Topic, onConfirm?: () => void) => void {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();

	async function requestDeletion(topic: Topic, onConfirm?: () => void): Promise<void> {
		const state = await services.journal.getLoadedState();
		const { entryCount } = getTopicEntryList(state, topic.id);
		const partnerNames = listTopicLinks(state, topic.id).map(({ name }) => name);
		const sentences = [describeDeletion(formatter, entryCount)];
		if (partnerNames.length > 0) {
			const names = formatList(formatter, partnerNames);
			sentences.push(
				t`You stop keeping it with ${names}, and their entries are erased from this phone too.`,
			);
		}
		const topicName = topic.name;
		const isConfirmed = await confirmOwner({
			title: t`Delete ${topicName}?`,
			description: sentences.join(' '),
			confirmLabel: t`Delete`,
			isDestructive: true,
		});
		if (!isConfirmed) return;
		onConfirm?.();
		await deleteTopic(services, topic.id);
		showBanner({ title: t`Topic deleted` });
	}

	return useAsyncAction(requestDeletion, t`Couldn’t delete the topic`).run;
}
