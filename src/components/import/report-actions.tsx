import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/components/ui/button';
import { FooterFade } from '@/components/ui/edge-fade';
import type { Formatter } from '@/domain/format/formatter';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useFormatter } from '@/hooks/use-formatter';
import { type ImportResult, undoImport } from '@/services/import/import-service';

function describeUndo(
	{ formatNumber }: Formatter,
	[result, ...otherResults]: readonly ImportResult[],
	entryCount: number,
): MessageDescriptor {
	const count = formatNumber(entryCount);
	if (!result || otherResults.length > 0) {
		return msg`${plural(entryCount, {
			one: `This deletes the ${count} entry just added, and any topics made for them.`,
			other: `This deletes the ${count} entries just added, and any topics made for them.`,
		})} Your file stays as it is.`;
	}
	const topicName = result.topic.name;
	return result.isNewTopic
		? msg`${plural(entryCount, {
				one: `This deletes ${topicName} and its ${count} entry.`,
				other: `This deletes ${topicName} and its ${count} entries.`,
			})} Your file stays as it is.`
		: msg`${plural(entryCount, {
				one: `This deletes the ${count} entry just added to ${topicName}.`,
				other: `This deletes the ${count} entries just added to ${topicName}.`,
			})} Your file stays as it is.`;
}

interface ReportActionsProps {
	readonly results: readonly ImportResult[];
}

export function ReportActions({ results }: ReportActionsProps): ReactNode {
	const { t } = useLingui();
	const addedCount = sum(results, ({ entryIds }) => entryIds.length);
	const [topicId = '', ...otherTopicIds] = new Set(results.map(({ topic }) => topic.id));
	const hasOneTopic = otherTopicIds.length === 0;
	const services = useServices();
	const insets = useSafeAreaInsets();
	const formatter = useFormatter();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();

	const undoAction = useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Undo this import?`,
				description: t(describeUndo(formatter, results, addedCount)),
				confirmLabel: t`Undo`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			await undoImport(services, results);
			showBanner({ title: t`Import undone` });
			navigateBack();
		},
		t`Couldn’t undo the import`,
	);

	return (
		<View style={{ paddingBottom: insets.bottom }}>
			<FooterFade />
			<View className="gap-1 px-4 py-2">
				<Button
					label={hasOneTopic ? t`View topic` : t`View topics`}
					isDisabled={undoAction.isPending}
					onPress={() => router.dismissTo(hasOneTopic ? `/topic/${topicId}` : '/topics')}
				/>
				{addedCount > 0 && (
					<Button
						label={t`Undo import`}
						variant="ghost"
						isPending={undoAction.isPending}
						onPress={undoAction.run}
					/>
				)}
			</View>
		</View>
	);
}
