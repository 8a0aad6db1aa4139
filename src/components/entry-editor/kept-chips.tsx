import { useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import { setInputText } from '@/domain/entry-editor/edit-draft';
import { listOtherValues } from '@/domain/entry-editor/field-history';
import { sortNameFirst } from '@/domain/entry-editor/resolve-draft';
import { findValueError } from '@/domain/entry-editor/validate-draft';
import { formatValueText } from '@/domain/format/value-format';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { DraftForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { ValueChip } from './value-chip';

interface KeptValue {
	readonly field: FieldDef;
	readonly value: FieldValue;
}

interface KeptChipsProps {
	readonly form: DraftForm;
}

type KeptValueSheetProps = KeptChipsProps & KeptValue & SheetControlProps;

function KeptValueSheet({ form, field, value, ...sheetProps }: KeptValueSheetProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();

	function changeText(text: string): void {
		form.updateDraft((draft) => setInputText(draft, form.resolvedDraft, field, text));
	}

	function createReplaceItem(otherValue: FieldValue): MenuItem {
		const valueText = formatValueText(formatter, field, otherValue);
		return {
			title: t`Use ${valueText}`,
			icon: ArrowRight,
			onPress: () => changeText(formatFieldInput(field, otherValue, form.draft.locale)),
		};
	}

	const replaceItems = listOtherValues(form.history, field, value).map(createReplaceItem);
	const removeItem = {
		title: t`Remove value`,
		icon: Eraser,
		isDestructive: true,
		onPress: () => changeText(''),
	};
	const fieldName = field.name;
	return (
		<MenuSheet
			{...sheetProps}
			title={formatValueText(formatter, field, value)}
			description={t`${fieldName} is kept from last time. For a new value, write it in your note.`}
			items={[...replaceItems, removeItem]}
		/>
	);
}

/** One chip per value that is kept from an earlier entry. Pressing a chip replaces or removes it. */
export function KeptChips({ form }: KeptChipsProps): ReactNode {
	const { t } = useLingui();
	const { fieldStates } = form.resolvedDraft;
	const formatter = useFormatter();
	const { item: selectedValue, openSheet, sheetProps } = useSheetItem<KeptValue>();
	const keptValues = sortNameFirst(fieldStates).flatMap(({ source, field, value }) =>
		source === 'kept' && value !== undefined ? { field, value } : [],
	);

	/** An entry's name needs no label, nor does a value in a unit that no other field has. */
	function needsLabel({ id, unit, isEntryName }: FieldDef): boolean {
		if (unit === undefined) return !isEntryName;
		return fieldStates.some(({ field }) => field.id !== id && field.unit === unit);
	}

	function renderChip({ field, value }: KeptValue): ReactNode {
		const valueText = formatValueText(formatter, field, value);
		const fieldName = field.name;
		return (
			<ValueChip
				key={field.id}
				variant={findValueError(form.visibleErrors, field.id) ? 'invalid' : 'kept'}
				color={form.topic.color}
				icon={History}
				label={needsLabel(field) ? field.name : undefined}
				valueText={valueText}
				accessibilityLabel={t`${fieldName} ${valueText}, kept from last time`}
				accessibilityHint={t`Replaces or removes this value`}
				onPress={() => openSheet({ field, value })}
			/>
		);
	}

	return (
		<>
			{keptValues.map(renderChip)}
			{selectedValue && <KeptValueSheet form={form} {...selectedValue} {...sheetProps} />}
		</>
	);
}
