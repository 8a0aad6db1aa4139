import { msg } from '@lingui/core/macro';

import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

/** Omits group separators, because a German 1025 would look like the "1.025" that was typed. */
export function formatParsedValue(field: FieldDef, value: number, locale: string): string {
	return joinValueAndUnit({ text: formatFieldInput(field, value, locale), unit: field.unit });
}

/** Returns, for example, "Read as 7m 30s", or undefined if `inputText` states `value` plainly. */
export function describeParsedValue(
	{ locale, translate }: Formatter,
	field: FieldDef,
	inputText: string,
	value: FieldValue | undefined,
): string | undefined {
	if (typeof value !== 'number') return undefined;
	const valueText = formatParsedValue(field, value, locale);
	const isPlainNumber =
		getTypeTraits(field.type).canHaveUnit && Number(inputText.replace(',', '.')) === value;
	const isVerbatim = [valueText, formatFieldInput(field, value, locale)].includes(
		inputText.trim(),
	);
	return isPlainNumber || isVerbatim ? undefined : translate(msg`Read as ${valueText}`);
}

export function hasTypedUnit(inputText: string): boolean {
	return /[^\d\s.,:+-]/.test(inputText);
}
