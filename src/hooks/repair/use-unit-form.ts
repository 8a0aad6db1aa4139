import { useState } from 'react';

import { parseFieldInput } from '@/domain/parser/field-input';
import { listRelatedFieldIds } from '@/domain/repair/plan-unit-change';
import { areUnitsConvertible, type UnitChange } from '@/domain/repair/unit-change';
import type { Topic } from '@/domain/topic';
import { toStoredUnit } from '@/domain/units/find-unit';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';

interface UnitDraft {
	readonly unitText: string;
	/** The other fields that change too. */
	readonly otherFieldIds: readonly string[];
	/** Absent until the user chooses. */
	readonly method?: UnitChange['method'];
	/** Two equal quantities, in the old and the new unit, that give a custom factor. */
	readonly fromAmountText: string;
	readonly toAmountText: string;
}

export interface UnitForm {
	readonly draft: UnitDraft;
	readonly change: UnitChange;
	readonly updateDraft: (changes: Partial<UnitDraft>) => void;
}

export function useUnitForm(topic: Topic, field: FieldDef): UnitForm {
	const { locale } = useFormatter();
	const referenceTime = new Date(useCurrentTime());
	const { unit: fromUnit = '' } = field;
	const [draft, setDraft] = useState<UnitDraft>({
		unitText: fromUnit,
		otherFieldIds: listRelatedFieldIds(topic, field),
		fromAmountText: '',
		toAmountText: '1',
	});

	function parseAmount(text: string): number {
		return Number(
			parseFieldInput({ ...field, unit: undefined }, text, { locale, referenceTime }),
		);
	}

	const toUnit = toStoredUnit(draft.unitText, locale);
	const isConvertible = areUnitsConvertible(fromUnit, toUnit);
	const method = fromUnit === '' || toUnit === '' ? 'relabel' : (draft.method ?? 'convert');
	const factor =
		method === 'convert' && !isConvertible
			? parseAmount(draft.toAmountText) / parseAmount(draft.fromAmountText)
			: undefined;
	return {
		draft,
		change: { fieldIds: [field.id, ...draft.otherFieldIds], fromUnit, toUnit, method, factor },
		updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
	};
}
