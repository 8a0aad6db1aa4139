import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import {
	listMoveOptions,
	moveMatch,
	type MoveOption,
	removeMatch,
} from '@/domain/entry-editor/edit-draft';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import { isMatchApplied } from '@/domain/entry-editor/resolve-draft';
import { formatValueText } from '@/domain/format/value-format';
import type { DraftForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

interface MatchSheetProps extends SheetControlProps {
	readonly form: DraftForm;
	readonly match: NoteMatch;
}

function getMoveTitle(match: NoteMatch, { target, isSwap }: MoveOption): MessageDescriptor {
	const { id, name: fieldName } = target.field;
	if (id === match.field.id) return msg`Use for ${fieldName}`;
	return isSwap ? msg`Swap with ${fieldName}` : msg`Move to ${fieldName}`;
}

export function MatchSheet({ form, match, ...sheetProps }: MatchSheetProps): ReactNode {
	const { t } = useLingui();
	const { draft, resolvedDraft } = form;
	const formatter = useFormatter();

	function createMoveItem(option: MoveOption): MenuItem {
		const { field, value } = option.target;
		const valueText =
			value === undefined ? undefined : formatValueText(formatter, field, value);
		return {
			title: t(getMoveTitle(match, option)),
			description:
				valueText &&
				t({ message: `Now ${valueText}`, comment: 'The current value of a field' }),
			icon: option.isSwap ? ArrowLeftRight : ArrowRight,
			onPress: () => form.updateDraft((current) => moveMatch(current, match, option)),
		};
	}

	const removeItem = {
		title: t`Remove value`,
		description: t`The words stay in your note.`,
		icon: Eraser,
		isDestructive: true,
		onPress: () => form.updateDraft((current) => removeMatch(current, match)),
	};
	const fieldName = match.field.name;
	return (
		<MenuSheet
			{...sheetProps}
			title={match.text}
			description={
				isMatchApplied(resolvedDraft, match)
					? t`Read as ${fieldName}.`
					: t`Not used, because you gave ${fieldName} another value.`
			}
			items={[
				...listMoveOptions(draft, resolvedDraft, match).map(createMoveItem),
				removeItem,
			]}
		/>
	);
}
