import { useLingui } from '@lingui/react/macro';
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
import { useFormatter } from '@/hooks/use-formatter';

import { FIELD_TYPE_ICONS, getFieldTitle } from './field-types';

interface FieldOrderListProps {
	readonly fields: readonly FieldDraft[];
	readonly onChange: (fields: readonly FieldDraft[]) => void;
}

/** Reorders with buttons, which a screen reader can use as well as a finger. */
export function FieldOrderList({ fields, onChange }: FieldOrderListProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { haptics } = useAdapters();

	function renderRow(field: FieldDraft, index: number): ReactNode {
		const fieldName = getFieldTitle(formatter, field);

		function moveToIndex(toIndex: number): void {
			onChange(moveField(fields, index, toIndex));
			haptics.playEffect('selection');
			const position = toIndex + 1;
			const fieldCount = fields.length;
			AccessibilityInfo.announceForAccessibility(
				t`${fieldName} is now ${position} of ${fieldCount}`,
			);
		}

		const buttons = (
			<View className="flex-row gap-2 py-3">
				<IconButton
					variant="filled"
					icon={ArrowUp}
					accessibilityLabel={t`Move ${fieldName} up`}
					isDisabled={index === 0}
					onPress={() => moveToIndex(index - 1)}
				/>
				<IconButton
					variant="filled"
					icon={ArrowDown}
					accessibilityLabel={t`Move ${fieldName} down`}
					isDisabled={index === fields.length - 1}
					onPress={() => moveToIndex(index + 1)}
				/>
			</View>
		);
		return (
			<ListRow
				key={field.id}
				icon={FIELD_TYPE_ICONS[field.type]}
				title={fieldName}
				trailing={buttons}
			/>
		);
	}

	return <ListGroup>{fields.map(renderRow)}</ListGroup>;
}
