import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { FieldDraft } from '@/domain/topic-editor/field-draft';
import { moveField } from '@/domain/topic-editor/topic-draft';
import { useAdapters } from '@/hooks/use-app';

import { FIELD_TYPE_ICONS, getFieldTitle } from './field-types';

interface FieldOrderListProps {
	readonly fields: readonly FieldDraft[];
	readonly onChange: (fields: readonly FieldDraft[]) => void;
}

/** Reorders with buttons, which a screen reader can use as well as a finger. */
export function FieldOrderList({ fields, onChange }: FieldOrderListProps): ReactNode {
	const { haptics } = useAdapters();

	function renderRow(field: FieldDraft, index: number): ReactNode {
		const title = getFieldTitle(field);

		function moveToIndex(toIndex: number): void {
			onChange(moveField(fields, index, toIndex));
			haptics.playEffect('selection');
			AccessibilityInfo.announceForAccessibility(
				`${title} is now ${toIndex + 1} of ${fields.length}`,
			);
		}

		const buttons = (
			<View className="flex-row gap-2 py-3">
				<IconButton
					variant="filled"
					icon={ArrowUp}
					accessibilityLabel={`Move ${title} up`}
					isDisabled={index === 0}
					onPress={() => moveToIndex(index - 1)}
				/>
				<IconButton
					variant="filled"
					icon={ArrowDown}
					accessibilityLabel={`Move ${title} down`}
					isDisabled={index === fields.length - 1}
					onPress={() => moveToIndex(index + 1)}
				/>
			</View>
		);
		return (
			<ListRow
				key={field.id}
				icon={FIELD_TYPE_ICONS[field.type]}
				title={title}
				trailing={buttons}
			/>
		);
	}

	return <ListGroup>{fields.map(renderRow)}</ListGroup>;
}
