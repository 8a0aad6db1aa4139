import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';

import { SelectRow } from '@/components/ui/select-row';
import { removeDuplicateTexts } from '@/domain/fields/choices';
import type { Topic } from '@/domain/topic';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import type { FieldDef } from '@tare/protocol/field';

/** The options come from this many of the newest entries. */
const SAMPLE_ENTRY_COUNT = 2000;
const MAX_OPTION_COUNT = 100;

interface EntryNameRowProps {
	readonly topic: Topic;
	readonly nameField: FieldDef;
	readonly form: HelperForm;
}

/** Limits a helper to the entries of one name. */
export function EntryNameRow({ topic, nameField, form }: EntryNameRowProps): ReactNode {
	const { t } = useLingui();
	const { entryList } = useSeriesSource(topic);
	const { entryName } = form.draft;
	const names = useMemo(() => {
		const recentNames = entryList
			.getNewest(SAMPLE_ENTRY_COUNT)
			.map(({ values }) => values[nameField.id]);
		const candidates = new Set([entryName, ...recentNames, ...(nameField.choices ?? [])]);
		return removeDuplicateTexts([...candidates].filter((name) => typeof name === 'string'))
			.slice(0, MAX_OPTION_COUNT)
			.sort((left, right) => left.localeCompare(right));
	}, [entryList, nameField, entryName]);

	return (
		<SelectRow
			title={nameField.name}
			options={[
				{ value: undefined, title: t`All entries` },
				...names.map((name) => ({ value: name, title: name })),
			]}
			selectedValue={entryName}
			onSelect={(name) => form.updateDraft({ entryName: name })}
		/>
	);
}
