import { useLingui } from '@lingui/react/macro';
import { sort } from 'd3-array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { SAFETY_NOTICE } from '@/components/helpers/helper-text';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/domain/topic';
import { describeColumn } from '@/hooks/helpers/alert-text';
import { useTargetForm } from '@/hooks/targets/use-target-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { replaceTargets } from '@/services/helper/target-service';

import { TargetFields } from './target-fields';

interface TargetEditorProps {
	readonly topic: Topic;
	readonly firstFieldId?: string;
}

/** Edits the targets of all of a topic's columns at once. */
export function TargetEditor({ topic, firstFieldId }: TargetEditorProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const { haptics } = services.adapters;
	const { requestPermission } = useNotificationPermission();
	const form = useTargetForm(topic);
	const rows = sort(form.rows, ({ draft }) => draft.column.id !== firstFieldId);
	const invalidRow = rows.find(({ errors }) => errors.length > 0);
	// False until a save is attempted, so that half-typed text shows no error.
	const [areErrorsVisible, setAreErrorsVisible] = useState(false);
	// Keeps the button inactive while the screen animates out.
	const [isClosing, setIsClosing] = useState(false);
	const allowExit = useDiscardGuard({
		hasUnsavedChanges: form.hasChanges,
		title: t`Discard your changes?`,
	});

	const saveAction = useAsyncAction(
		async () => {
			const inputs = rows.flatMap(({ input }) => input ?? []);
			await replaceTargets(services, topic.id, inputs);
			if (inputs.some(({ hasAlert }) => hasAlert)) requestPermission();
			setIsClosing(true);
			haptics.playEffect('success');
			allowExit();
			navigateBack();
		},
		t`Couldn’t save the targets`,
	);

	function handleSave(): void {
		setAreErrorsVisible(true);
		if (invalidRow) haptics.playEffect('error');
		else saveAction.run();
	}

	const invalidFieldName = invalidRow && describeColumn(formatter, invalidRow.draft.column);
	const footer = (
		<>
			{areErrorsVisible && invalidFieldName !== undefined && (
				<Notice isError icon={CircleAlert}>
					{t`Check the target for ${invalidFieldName}.`}
				</Notice>
			)}
			<Button
				label={t`Save targets`}
				isPending={saveAction.isPending || isClosing}
				onPress={handleSave}
			/>
		</>
	);

	return (
		<Screen>
			<TopBar isEditor>
				<Text role="heading" variant="label">{t`Targets`}</Text>
				<Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
					{topic.name}
				</Text>
			</TopBar>
			<ScrollBody footer={footer}>
				<Text variant="small" tone="muted" className="px-1 pt-2">
					{t`Fill in one box, or both for a range. Leave both empty for no target.`}
				</Text>
				{rows.map((row) => (
					<TargetFields
						key={row.draft.column.id}
						{...row}
						areErrorsVisible={areErrorsVisible}
					/>
				))}
				<Text variant="caption" tone="muted" className="px-1">
					{t(SAFETY_NOTICE)}
				</Text>
			</ScrollBody>
		</Screen>
	);
}
