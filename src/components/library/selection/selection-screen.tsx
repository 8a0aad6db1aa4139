import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { createExportMenuItems } from '@/components/library/export-menu-items';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Notice } from '@/components/ui/notice';
import { Overlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import type { Entry } from '@/domain/entry';
import type { QueryResult } from '@/domain/query/run-query';
import { useEntrySelection } from '@/hooks/library/use-entry-selection';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { MoveForm } from './move-form';
import { OwnEntriesGate } from './own-entries-gate';
import { SelectionActionBar, SelectionTopBar } from './selection-bars';
import { SelectionList } from './selection-list';
import { SetValueForm } from './set-value-form';
import { useBulkDeletion } from './use-bulk-deletion';

interface SelectionScreenProps {
	readonly result: QueryResult;
	/** The entry that was long-pressed. */
	readonly firstEntry?: Entry;
	readonly filterPills?: ReactNode;
	readonly onClose: () => void;
}

/** Covers a result list, and the tab bar, with a compact list in which entries are ticked. */
export function SelectionScreen({
	result,
	firstEntry,
	filterPills,
	onClose,
}: SelectionScreenProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const selection = useEntrySelection(result, firstEntry);
	const valueSheet = useSheetItem<Entry[]>();
	const moveSheet = useSheetItem<Entry[]>();
	const exportSheet = useSheetItem<Entry[]>();
	const csvExport = useCsvExport();
	const deletion = useBulkDeletion(onClose);
	const searchText = result.request.query.searchText.trim();
	useEffect(() => Keyboard.dismiss(), []);
	// A notification or a link can open another screen, which this must not cover.
	if (!useIsFocused()) return null;

	return (
		<>
			<Overlay accessibilityLabel={t`Select entries`} onClose={onClose}>
				<Screen>
					<SelectionTopBar
						selection={selection}
						resultCount={result.entryCount}
						onClose={onClose}
					/>
					<View className="gap-1 px-4 pb-2">
						{filterPills}
						{searchText !== '' && (
							<Notice icon={Search}>{t`Matching “${searchText}”`}</Notice>
						)}
					</View>
					<SelectionList result={result} selection={selection} firstEntry={firstEntry} />
					<SelectionActionBar
						isDisabled={selection.entryCount === 0}
						isExporting={csvExport.isPending}
						isDeleting={deletion.isPending}
						onSetValue={() => valueSheet.openSheet(selection.listEntries())}
						onMove={() => moveSheet.openSheet(selection.listEntries())}
						onExport={() => exportSheet.openSheet(selection.listEntries())}
						onDelete={() => deletion.run(selection.listEntries())}
					/>
				</Screen>
			</Overlay>
			<Sheet title={t`Set value`} {...valueSheet.sheetProps}>
				<OwnEntriesGate entries={valueSheet.item} form={SetValueForm} onDone={onClose} />
			</Sheet>
			<Sheet title={t`Move`} {...moveSheet.sheetProps}>
				<OwnEntriesGate entries={moveSheet.item} form={MoveForm} onDone={onClose} />
			</Sheet>
			<MenuSheet
				title={t`Export`}
				items={createExportMenuItems(formatter, (method) =>
					csvExport.run(exportSheet.item ?? [], method),
				)}
				{...exportSheet.sheetProps}
			/>
		</>
	);
}
