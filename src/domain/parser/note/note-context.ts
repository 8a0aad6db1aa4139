import { group } from 'd3-array';

import { isNumericField } from '@/domain/columns';
import { createNumericField, type NumericField } from '@/domain/parser/numeric-field';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { getDateOrder, getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { QuantityOptions } from '@/domain/parser/readers/quantity';
import type { DateOptions } from '@/domain/parser/readers/read-date';
import { createUnitLookup } from '@/domain/parser/readers/read-unit';
import type { FieldDef } from '@tare/protocol/field';

import { indexLabels, type LabelIndex } from './labels/index-labels';
import { DIMENSION_LABELS } from './vocabulary/field-labels';

/** What the stages know about the topic and the locale. */
export interface NoteContext extends QuantityOptions, DateOptions {
	/** The visible fields, in the topic's order. */
	readonly fields: readonly FieldDef[];
	readonly numericFields: readonly NumericField[];
	/** Groups of numeric fields in which a quantity has one value, so that it is converted once. */
	readonly unitGroups: readonly (readonly NumericField[])[];
	/** The fields with one of the DIMENSION_LABELS. */
	readonly dimensionFields: ReadonlySet<NumericField>;
	readonly labelIndex: LabelIndex;
	/** In other languages an unknown word may be the translation of a label. */
	readonly isEnglish: boolean;
}

function getConversionKey({ definition, colonFormat, acceptsAnyCurrency }: NumericField): string {
	return [definition.type, definition.unit, colonFormat, acceptsAnyCurrency].join();
}

export function createNoteContext(
	allFields: readonly FieldDef[],
	{ locale, referenceTime }: ParseOptions,
): NoteContext {
	const fields = allFields.filter(({ isHidden }) => !isHidden);
	const numericFields = fields.filter(isNumericField).map(createNumericField);
	return {
		fields,
		numericFields,
		unitGroups: [...group(numericFields, getConversionKey).values()],
		dimensionFields: new Set(
			numericFields.filter(({ definition }) => hasLabelIn(definition, DIMENSION_LABELS)),
		),
		labelIndex: indexLabels(fields),
		isEnglish: locale.startsWith('en'),
		findUnits: createUnitLookup(
			numericFields.flatMap(({ unit }) => unit ?? []),
			locale,
		),
		decimalSeparator: getDecimalSeparator(locale),
		dateOrder: getDateOrder(locale),
		referenceTime,
	};
}

/** Returns whether the field's name or one of its aliases is in `labels`. */
export function hasLabelIn({ name, aliases }: FieldDef, labels: ReadonlySet<string>): boolean {
	return [name, ...aliases].some((label) => labels.has(label.toLowerCase()));
}

export function findFieldByLabel(
	{ numericFields }: NoteContext,
	labels: ReadonlySet<string>,
): NumericField | undefined {
	return numericFields.find(({ definition }) => hasLabelIn(definition, labels));
}
