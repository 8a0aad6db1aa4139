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

function getMoveTitle(match: NoteMatch, { target, isSwap }: MoveOption): string {
	const { id, name } = target.field;
	if (id === match.field.id) return `Use for ${name}`;
	return isSwap ? `Swap with ${name}` : `Move to ${name}`;
}

export function MatchSheet({ form, match, ...sheetProps }: MatchSheetProps): ReactNode {
	const { draft, resolvedDraft } = form;
	const formatter = useFormatter();

	function createMoveItem(option: MoveOption): MenuItem {
		const { field, value } = option.target;
		return {
			title: getMoveTitle(match, option),
			description:
				value === undefined ? undefined : `Now ${formatValueText(formatter, field, value)}`,
			icon: option.isSwap ? ArrowLeftRight : ArrowRight,
			onPress: () => form.updateDraft((current) => moveMatch(current, match, option)),
		};
	}

	const removeItem = {
		title: 'Remove value',
		description: 'The words stay in your note.',
		icon: Eraser,
		isDestructive: true,
		onPress: () => form.updateDraft((current) => removeMatch(current, match)),
	};
	return (
		<MenuSheet
			{...sheetProps}
			title={match.text}
			description={
				isMatchApplied(resolvedDraft, match)
					? `Read as ${match.field.name}.`
					: `Not used, because you gave ${match.field.name} another value.`
			}
			items={[
				...listMoveOptions(draft, resolvedDraft, match).map(createMoveItem),
				removeItem,
			]}
		/>
	);
}
