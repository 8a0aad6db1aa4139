import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useFormatter } from '@/hooks/use-formatter';
import { type ImportResult, undoImport } from '@/services/import/import-service';

function describeUndo(
	[result, ...otherResults]: readonly ImportResult[],
	entriesText: string,
): string {
	if (!result || otherResults.length > 0) {
		return `This deletes the ${entriesText} just added, and any topics made for them. Your file stays as it is.`;
	}
	return result.isNewTopic
		? `This deletes ${result.topic.name} and its ${entriesText}. Your file stays as it is.`
		: `This deletes the ${entriesText} just added to ${result.topic.name}. Your file stays as it is.`;
}

interface ReportActionsProps {
	readonly results: readonly ImportResult[];
}

export function ReportActions({ results }: ReportActionsProps): ReactNode {
	const addedCount = sum(results, ({ entryIds }) => entryIds.length);
	const [topicId = '', ...otherTopicIds] = new Set(results.map(({ topic }) => topic.id));
	const hasOneTopic = otherTopicIds.length === 0;
	const services = useServices();
	const insets = useSafeAreaInsets();
	const { formatCount } = useFormatter();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();

	const undoAction = useAsyncAction(async () => {
		const entriesText = formatCount(addedCount, 'entry', 'entries');
		const isConfirmed = await confirmOwner({
			title: 'Undo this import?',
			description: describeUndo(results, entriesText),
			confirmLabel: 'Undo',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await undoImport(services, results);
		showBanner({ title: 'Import undone' });
		navigateBack();
	}, 'Couldn’t undo the import');

	return (
		<View style={{ paddingBottom: insets.bottom }}>
			<View className="gap-1 px-4 py-2">
				<Button
					label={hasOneTopic ? 'View topic' : 'View topics'}
					isDisabled={undoAction.isPending}
					onPress={() => router.dismissTo(hasOneTopic ? `/topic/${topicId}` : '/topics')}
				/>
				{addedCount > 0 && (
					<Button
						label="Undo import"
						variant="ghost"
						isPending={undoAction.isPending}
						onPress={undoAction.run}
					/>
				)}
			</View>
		</View>
	);
}
