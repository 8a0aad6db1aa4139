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

interface ReportActionsProps {
	readonly result: ImportResult;
}

export function ReportActions({ result }: ReportActionsProps): ReactNode {
	const { topic, entryIds, isNewTopic } = result;
	const services = useServices();
	const insets = useSafeAreaInsets();
	const { formatCount } = useFormatter();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();

	const undoAction = useAsyncAction(async () => {
		const entriesText = formatCount(entryIds.length, 'entry', 'entries');
		const isConfirmed = await confirmOwner({
			title: 'Undo this import?',
			description: isNewTopic
				? `This deletes ${topic.name} and its ${entriesText}. Your file stays as it is.`
				: `This deletes the ${entriesText} just added to ${topic.name}. Your file stays as it is.`,
			confirmLabel: 'Undo',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await undoImport(services, result);
		showBanner({ title: 'Import undone' });
		navigateBack();
	}, 'Couldn’t undo the import');

	return (
		<View style={{ paddingBottom: insets.bottom }}>
			<View className="gap-1 px-4 py-2">
				<Button
					label="View topic"
					isDisabled={undoAction.isPending}
					onPress={() => router.dismissTo(`/topic/${topic.id}`)}
				/>
				{entryIds.length > 0 && (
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
