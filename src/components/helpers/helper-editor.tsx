import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { WindowHelper } from '@/domain/helper';
import { findDefaultHelperColumn } from '@/domain/helpers/helper-columns';
import type { HelperDraft } from '@/domain/helpers/helper-draft';
import type { Topic } from '@/domain/topic';
import { type HelperForm, useHelperForm } from '@/hooks/helpers/use-helper-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { deleteHelper, saveHelper } from '@/services/helper/helper-service';

import { HelperFields } from './helper-fields';
import { HelperPreview } from './helper-preview';

const KIND_SEGMENTS: readonly Segment<WindowHelper['kind']>[] = [
	{ value: 'stat', label: 'Number', icon: Hash },
	{ value: 'trend', label: 'Trend', icon: TrendingUp },
	{ value: 'alert', label: 'Alert', icon: Bell },
];

const DELETION_REQUEST = {
	title: 'Delete this helper?',
	description: 'Your entries stay as they are.',
	confirmLabel: 'Delete',
	isDestructive: true,
};

/** Names the topmost input with an error, since it may be scrolled out of view. */
function describeErrorLocation(errorCodes: HelperForm['errorCodes']): string {
	const isOnlyWindowInvalid = errorCodes.every((code) => code === 'invalid-window');
	return isOnlyWindowInvalid ? 'Check the window.' : 'Check the threshold.';
}

interface HelperEditorProps {
	readonly topic: Topic;
	readonly initialDraft: HelperDraft;
	readonly savedHelper?: WindowHelper;
}

export function HelperEditor({ topic, initialDraft, savedHelper }: HelperEditorProps): ReactNode {
	const services = useServices();
	const { haptics } = services.adapters;
	const showDialog = useShowDialog();
	const { requestPermission } = useNotificationPermission();
	const form = useHelperForm(topic, initialDraft);
	const { input, errorCodes } = form;
	// Keeps the button inactive while the screen animates out.
	const [isClosing, setIsClosing] = useState(false);
	const allowExit = useDiscardGuard({
		hasUnsavedChanges: form.hasChanges,
		title: savedHelper ? 'Discard your changes?' : 'Discard this helper?',
	});

	function closeEditor(): void {
		setIsClosing(true);
		haptics.playEffect('success');
		allowExit();
		navigateBack();
	}

	const saveAction = useAsyncAction(async () => {
		await saveHelper(services, input, savedHelper?.id);
		if (input.kind === 'alert' && input.enabled) requestPermission();
		closeEditor();
	}, 'Couldn’t save the helper');

	const deleteAction = useAsyncAction(async (helperId: string) => {
		if (!(await showDialog(DELETION_REQUEST))) return;
		await deleteHelper(services, helperId);
		closeEditor();
	}, 'Couldn’t delete the helper');

	function handleSave(): void {
		form.showErrors();
		if (errorCodes.length === 0) saveAction.run();
		else haptics.playEffect('error');
	}

	const deleteButton = savedHelper && (
		<IconButton
			icon={Trash}
			accessibilityLabel="Delete helper"
			onPress={() => deleteAction.run(savedHelper.id)}
		/>
	);
	const footer = (
		<>
			{form.areErrorsVisible && errorCodes.length > 0 && (
				<Notice isError icon={CircleAlert}>
					{describeErrorLocation(errorCodes)}
				</Notice>
			)}
			<Button
				label="Save helper"
				isPending={saveAction.isPending || isClosing}
				onPress={handleSave}
			/>
		</>
	);

	return (
		<Screen>
			<TopBar isEditor trailing={deleteButton}>
				<Text role="heading" variant="label">
					{savedHelper ? 'Edit helper' : 'New helper'}
				</Text>
				<Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
					{topic.name}
				</Text>
			</TopBar>
			<ScrollBody footer={footer}>
				<SegmentedControl
					accessibilityLabel="Kind"
					segments={KIND_SEGMENTS.filter(({ value }) =>
						findDefaultHelperColumn(topic, value),
					)}
					selectedValue={input.kind}
					onSelect={(kind) => form.updateDraft({ kind })}
				/>
				<HelperPreview topic={topic} form={form} savedHelper={savedHelper} />
				<HelperFields topic={topic} form={form} />
			</ScrollBody>
		</Screen>
	);
}
