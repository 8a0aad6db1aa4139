import { useLingui } from '@lingui/react/macro';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { PageTitle } from '@/components/layout/page-title';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MAX_ROW_COUNT } from '@/domain/import/limits';
import { useFormatter } from '@/hooks/use-formatter';

import { FileIllustration } from './file-illustration';

function ExampleSheet(): ReactNode {
	const { t } = useLingui();
	const rows = [
		[
			t`Date`,
			t`Distance`,
			t({ message: 'Time', context: 'Column header: the duration of a run' }),
		],
		[t`2 Mar`, t`5 km`, '28:40'],
		[t`5 Mar`, t`8 km`, '45:10'],
		[t`9 Mar`, t`10 km`, '55:30'],
	];
	return rows.map((cells, rowIndex) => (
		<View
			key={rowIndex}
			className={cn('flex-row px-4 py-1.5', rowIndex > 0 && 'border-t border-separator')}
		>
			{cells.map((cell, columnIndex) => (
				<Text
					key={columnIndex}
					variant="caption"
					tone={rowIndex === 0 ? 'muted' : 'foreground'}
					maxFontSizeMultiplier={1}
					className={cn('flex-1', columnIndex > 0 && 'text-right')}
				>
					{cell}
				</Text>
			))}
		</View>
	));
}

export function ImportIntroduction(): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const maxRowCount = formatNumber(MAX_ROW_COUNT);
	return (
		<>
			<PageTitle title={t`Import`} subtitle={t`Bring in older records from a spreadsheet.`} />
			<FileIllustration color="green">
				<ExampleSheet />
			</FileIllustration>
			<ListGroup>
				<ListRow
					icon={FileSpreadsheet}
					title={t`Pick a file and a topic`}
					description={t`CSV or XLSX, up to ${maxRowCount} rows.`}
				/>
				<ListRow
					icon={Columns3}
					title={t`Match the columns`}
					description={t`Tare suggests a match and converts units.`}
				/>
				<ListRow
					icon={ListChecks}
					title={t`Check your rows`}
					description={t`Nothing is added until you say so.`}
				/>
			</ListGroup>
			<Notice
				icon={Lock}
			>{t`The file is read on this phone. Imported entries are Only me.`}</Notice>
		</>
	);
}
