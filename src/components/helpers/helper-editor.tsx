import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

/** Names the topmost input with an error, since it may be scrolled out of view. */
function describeErrorLocation(errorCodes: HelperForm['errorCodes']): MessageDescriptor {
	const isOnlyWindowInvalid = errorCodes.every((code) => code === 'invalid-window');
	return isOnlyWindowInvalid ? msg`Check the window.` : msg`Check the threshold.`;
}

interface HelperEditorProps {
	readonly topic: Topic;
	readonly initialDraft: HelperDraft;
	readonly savedHelper?: WindowHelper;
}

export function HelperEditor({ topic, initialDraft, savedHelper }: HelperEditorProps): ReactNode {
	const { t } = useLingui();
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
		title: savedHelper ? t`Discard your changes?` : t`Discard this helper?`,
	});

	function closeEditor(): void {
		setIsClosing(true);
		haptics.playEffect('success');
		allowExit();
		navigateBack();
	}

	const saveAction = useAsyncAction(
		async () => {
			await saveHelper(services, input, savedHelper?.id);
			if (input.kind === 'alert' && input.enabled) requestPermission();
			closeEditor();
		},
		t`Couldn’t save the helper`,
	);
	const deletionRequest = {
		title: t`Delete this helper?`,
		description: t`Your entries stay as they are.`,
		confirmLabel: t`Delete`,
		isDestructive: true,
	};

	const deleteAction = useAsyncAction(
		async (helperId: string) => {
			if (!(await showDialog(deletionRequest))) return;
			await deleteHelper(services, helperId);
			closeEditor();
		},
		t`Couldn’t delete the helper`,
	);

	function handleSave(): void {
		form.showErrors();
		if (errorCodes.length === 0) saveAction.run();
		else haptics.playEffect('error');
	}

	const deleteButton = savedHelper && (
		<IconButton
			icon={Trash}
			accessibilityLabel={t`Delete helper`}
			onPress={() => deleteAction.run(savedHelper.id)}
		/>
	);
	const footer = (
		<>
			{form.areErrorsVisible && errorCodes.length > 0 && (
				<Notice isError icon={CircleAlert}>
					{t(describeErrorLocation(errorCodes))}
				</Notice>
			)}
			<Button
				label={t`Save helper`}
				isPending={saveAction.isPending || isClosing}
				onPress={handleSave}
			/>
		</>
	);
	const kindSegments: readonly Segment<WindowHelper['kind']>[] = [
		{
			value: 'stat',
			label: t({ message: 'Number', context: 'Kind of helper: one figure' }),
			icon: Hash,
		},
		{ value: 'trend', label: t`Trend`, icon: TrendingUp },
		{ value: 'alert', label: t`Alert`, icon: Bell },
	];

	return (
		<Screen>
			<TopBar isEditor trailing={deleteButton}>
				<Text role="heading" variant="label">
					{savedHelper ? t`Edit helper` : t`New helper`}
				</Text>
				<Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
					{topic.name}
				</Text>
			</TopBar>
			<ScrollBody footer={footer}>
				<SegmentedControl
					accessibilityLabel={t`Kind`}
					segments={kindSegments.filter(({ value }) =>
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
