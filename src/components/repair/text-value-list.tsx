import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactNode, useMemo, useState } from 'react';

import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { describeEntryCount } from '@/components/ui/common-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { TextField } from '@/components/ui/text-field';
import { normalizeSearchText } from '@/domain/query/search-text';
import { listTextValues, type TextValue } from '@/domain/repair/rename-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useSlicedResult } from '@/hooks/use-sliced-result';

import type { FieldRepairProps } from './field-repair-screen';
import { RenameForm } from './rename-form';

const MAX_ROW_COUNT = 50;
const MIN_SEARCHABLE_COUNT = 9;

interface ValueRowsProps {
	readonly values: readonly TextValue[];
	readonly onSelect: (value: TextValue) => void;
}

function ValueRows({ values, onSelect }: ValueRowsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { formatNumber } = formatter;
	const [searchText, setSearchText] = useState('');
	if (values.length === 0) {
		return (
			<StateMessage
				icon={TextCursorInput}
				title={t`Nothing to rename`}
				description={t`None of your entries has a value in this field yet.`}
			/>
		);
	}

	const searchKey = normalizeSearchText(searchText.trim());
	const matches = values.filter(({ text }) => normalizeSearchText(text).includes(searchKey));
	const shownCount = formatNumber(MAX_ROW_COUNT);
	const totalCount = formatNumber(matches.length);
	const footnote =
		matches.length > MAX_ROW_COUNT
			? t`Showing ${shownCount} of ${totalCount}. Search to find the others.`
			: t`To merge two values, give one the other’s name.`;
	return (
		<Section title={t`Values`} footnote={matches.length > 0 ? footnote : t`No value matches.`}>
			{(values.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
				<TextField
					isLabelHidden
					label={t`Search values`}
					placeholder={t`Search`}
					icon={Search}
					autoCapitalize="none"
					autoCorrect={false}
					value={searchText}
					onChangeText={setSearchText}
				/>
			)}
			<ListGroup>
				{matches.slice(0, MAX_ROW_COUNT).map((value) => (
					<ListRow
						key={value.text}
						title={value.text}
						valueText={describeEntryCount(formatter, value.entries.length)}
						onPress={() => onSelect(value)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

/** The values of a text field. Each opens the sheet that renames it. */
export function TextValueList({ topic, field, entryList, header }: FieldRepairProps): ReactNode {
	const { t } = useLingui();
	const request = useMemo(() => ({ field, entries: entryList.getAll() }), [field, entryList]);
	const values = useSlicedResult(request, listTextValues);
	const { item: selectedValue, openSheet, sheetProps } = useSheetItem<TextValue>();
	return (
		<ScrollBody>
			{header}
			{values ? (
				<ValueRows values={values} onSelect={openSheet} />
			) : (
				<LoadingMessage label={t`Collecting values…`} />
			)}
			{values && selectedValue && (
				<Sheet title={t`Rename or merge`} {...sheetProps}>
					<RenameForm
						topicId={topic.id}
						field={field}
						value={selectedValue}
						values={values}
						onDone={sheetProps.onClose}
					/>
				</Sheet>
			)}
		</ScrollBody>
	);
}
