import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sort } from 'd3-array';
import { type ReactNode, useState } from 'react';

import { describeValueError } from '@/components/entry/value-error-message';
import { Button } from '@/components/ui/button';
import { PillPicker } from '@/components/ui/pill-picker';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { TextField } from '@/components/ui/text-field';
import { findChoice, getTextKey } from '@/domain/fields/choices';
import { listUpdatedGrants } from '@/domain/repair/list-recipients';
import { type TextValue, validateRename } from '@/domain/repair/rename-text';
import { useRepairFeedback } from '@/hooks/repair/use-repair-feedback';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { renameTextValue } from '@/services/repair/rename-service';
import type { FieldDef } from '@tare/protocol/field';

import { UpdateNotice } from './update-notice';

const MAX_SUGGESTION_COUNT = 8;

/** Puts first the texts that contain `oldText` or are part of it. */
function listSuggestions(texts: readonly string[], oldText: string): string[] {
	const oldKey = getTextKey(oldText);
	const isSimilar = (key: string): boolean => key.includes(oldKey) || oldKey.includes(key);
	return sort(texts, (text) => !isSimilar(getTextKey(text))).slice(0, MAX_SUGGESTION_COUNT);
}

interface RenameFormProps {
	readonly topicId: string;
	readonly field: FieldDef;
	readonly value: TextValue;
	/** Every value of `field`. */
	readonly values: readonly TextValue[];
	readonly onDone: () => void;
}

export function RenameForm({ topicId, field, value, values, onDone }: RenameFormProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const reportSuccess = useRepairFeedback();
	const { text: oldText, entries } = value;
	const [typedText, setTypedText] = useState(oldText);
	const otherTexts = values.map(({ text }) => text).filter((text) => text !== oldText);
	const mergedText = findChoice(otherTexts, typedText);
	const newText = mergedText ?? typedText.trim();
	const rename = { field, oldText, newText };
	const error = validateRename(rename);
	const entryCount = entries.length;
	const count = formatter.formatNumber(entryCount);
	const isReady = !error && newText !== oldText;

	const renameAction = useAsyncAction(
		async () => {
			await renameTextValue(services, topicId, rename);
			reportSuccess(mergedText === undefined ? t`Value renamed` : t`Values merged`);
			onDone();
		},
		t`Couldn’t rename the value`,
	);

	function describeError(): string | undefined {
		if (error?.code === 'text-too-long') return describeValueError(formatter, field, error);
		return error?.code === 'has-comma'
			? t`Leave out commas, which separate choices.`
			: undefined;
	}

	return (
		<>
			<TextField
				label={t`New name`}
				value={typedText}
				returnKeyType="done"
				hint={
					isReady
						? t`${plural(entryCount, {
								one: `“${oldText}” becomes “${newText}” in ${count} entry.`,
								other: `“${oldText}” becomes “${newText}” in ${count} entries.`,
							})}`
						: t`${plural(entryCount, {
								one: `“${oldText}” is in ${count} entry.`,
								other: `“${oldText}” is in ${count} entries.`,
							})}`
				}
				errorMessage={describeError()}
				onChangeText={setTypedText}
			/>
			{otherTexts.length > 0 && (
				<PillPicker
					title={t`Or merge into`}
					options={listSuggestions(otherTexts, oldText).map((text) => ({
						value: text,
						label: text,
					}))}
					selectedValue={newText}
					onSelect={setTypedText}
				/>
			)}
			<UpdateNotice
				grants={entries.flatMap((entry) => listUpdatedGrants(entry, [field.id]))}
			/>
			<SheetFooter>
				<Button
					label={mergedText === undefined ? t`Rename` : t`Merge`}
					isDisabled={!isReady}
					isPending={renameAction.isPending}
					onPress={renameAction.run}
				/>
			</SheetFooter>
		</>
	);
}
