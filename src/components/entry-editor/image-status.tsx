import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { Formatter } from '@/domain/format/formatter';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import type { ImageActions } from '@/hooks/entry-editor/use-image-actions';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldValues } from '@tare/protocol/field';

import { StatusCard, type StatusCardProps } from './status-card';

interface ImageStatusProps {
	readonly form: EditorForm;
	readonly actions: ImageActions;
}

function describeReading(
	formatter: Formatter,
	{ entryForms: [firstForm] }: EditorForm,
	readValues: FieldValues,
): StatusCardProps {
	const fieldIds = Object.keys(readValues);
	const isOverridden = fieldIds.some(
		(id) => firstForm?.resolvedDraft.values[id] !== readValues[id],
	);
	const valueCount = fieldIds.length;
	const count = formatter.formatNumber(valueCount);
	return {
		icon: ScanText,
		title: formatter.translate(
			msg`${plural(valueCount, { one: `Found ${count} value`, other: `Found ${count} values` })}`,
		),
		description: isOverridden
			? formatter.translate(
					msg`Check them below. What your note says, and what you typed, stays as it is.`,
				)
			: formatter.translate(
					msg`Check them below. The image isn’t kept unless you attach it.`,
				),
	};
}

/** The progress or outcome of reading a screenshot or attaching a photo. */
export function ImageStatus({ form, actions }: ImageStatusProps): ReactNode {
	const { t } = useLingui();
	const { state } = actions;
	const { system } = useAdapters();
	const formatter = useFormatter();
	const retryAction = { label: t`Try another image`, onPress: actions.pickScreenshot };

	function renderOutcome(cardProps: StatusCardProps): ReactNode {
		return <StatusCard {...cardProps} onDismiss={actions.resetState} />;
	}

	switch (state.status) {
		case 'idle':
			return null;
		case 'attaching':
			return <StatusCard title={t`Adding the photo…`} />;
		case 'reading':
			return (
				<StatusCard
					title={t`Reading the screenshot…`}
					description={t`It stays on this phone.`}
					action={{ label: t`Cancel`, onPress: actions.resetState }}
				/>
			);
		case 'read':
			return renderOutcome({
				...describeReading(formatter, form, state.values),
				action: {
					label: form.draft.photoFileName ? t`Replace the photo` : t`Attach as photo`,
					onPress: () => actions.attachPhoto(state.imageUri),
				},
			});
		case 'nothing-found':
			return renderOutcome({
				icon: SearchX,
				title: t`No values found`,
				description: t`Nothing in that image matches this topic’s fields.`,
				action: retryAction,
			});
		case 'unreadable':
			return renderOutcome({
				icon: ImageOff,
				title: t`Couldn’t read that image`,
				description: t`It may be damaged, or in a format that Tare can’t open.`,
				action: retryAction,
			});
		case 'attach-failed':
			return renderOutcome({
				icon: ImageOff,
				title: t`Couldn’t add that photo`,
				description: t`Try again, or try another photo.`,
			});
		case 'permission-denied':
			return renderOutcome({
				icon: Lock,
				title: t`Photo access is off`,
				description: t`In your phone’s settings, allow Tare to use your photos.`,
				action: { label: t`Open Settings`, onPress: () => void system.openSettings() },
			});
	}
}
