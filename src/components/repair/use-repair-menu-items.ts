import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Ruler from 'lucide-react-native/icons/ruler';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';

import type { MenuItem } from '@/components/ui/menu-sheet';
import { listUnitFields } from '@/domain/repair/plan-unit-change';
import { listTextFields } from '@/domain/repair/rename-text';
import { isActiveTopic, type Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { setTopicArchived } from '@/services/topic/archive-topic';
import { duplicateTopic } from '@/services/topic/duplicate-topic';

/** Returns the topic menu's items that change a unit, rename a value, duplicate and archive. */
export function useRepairMenuItems(topic: Topic): MenuItem[] {
	const { t } = useLingui();
	const services = useServices();
	const showBanner = useBanner();
	const isArchived = !isActiveTopic(topic);

	const duplicateAction = useAsyncAction(
		async () => {
			const copy = await duplicateTopic(services, topic.id);
			const topicName = copy.name;
			showBanner({
				title: t`${topicName} created`,
				description: t`It has the same fields and helpers, and no entries.`,
			});
			router.push(`/topic/${copy.id}`);
		},
		t`Couldn’t duplicate the topic`,
	);

	const archiveAction = useAsyncAction(
		async () => {
			await setTopicArchived(services, topic.id, !isArchived);
			const topicName = topic.name;
			showBanner(
				isArchived
					? { title: t`${topicName} is back in Topics` }
					: {
							title: t`${topicName} archived`,
							description: t`Its entries stay, and its reminders stop.`,
						},
			);
		},
		t`Couldn’t change the topic`,
	);

	const items = [
		listUnitFields(topic).length > 0 && {
			title: t`Change a unit`,
			icon: Ruler,
			onPress: () => router.push(`/topic/${topic.id}/unit`),
		},
		listTextFields(topic).length > 0 && {
			title: t`Rename a value`,
			icon: TextCursorInput,
			onPress: () => router.push(`/topic/${topic.id}/rename`),
		},
		{
			title: t({ message: 'Duplicate', comment: 'Verb: copy a topic' }),
			icon: Copy,
			onPress: duplicateAction.run,
		},
		{
			title: isArchived
				? t`Unarchive`
				: t({ message: 'Archive', comment: 'Verb: archive a topic' }),
			icon: isArchived ? ArchiveRestore : Archive,
			onPress: archiveAction.run,
		},
	];
	return items.filter((item) => item !== false);
}
