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

const EXAMPLE_ROWS = [
	['Date', 'Distance', 'Time'],
	['2 Mar', '5 km', '28:40'],
	['5 Mar', '8 km', '45:10'],
	['9 Mar', '10 km', '55:30'],
];

function ExampleSheet(): ReactNode {
	return EXAMPLE_ROWS.map((cells, rowIndex) => (
		<View
			key={rowIndex}
			className={cn('flex-row px-4 py-1.5', rowIndex > 0 && 'border-t border-separator')}
		>
			{cells.map((cell, columnIndex) => (
				<Text
					key={cell}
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
	const { formatNumber } = useFormatter();
	return (
		<>
			<PageTitle title="Import" subtitle="Bring in older records from a spreadsheet." />
			<FileIllustration color="green">
				<ExampleSheet />
			</FileIllustration>
			<ListGroup>
				<ListRow
					icon={FileSpreadsheet}
					title="Pick a file and a topic"
					description={`CSV or XLSX, up to ${formatNumber(MAX_ROW_COUNT)} rows.`}
				/>
				<ListRow
					icon={Columns3}
					title="Match the columns"
					description="Tare suggests a match and converts units."
				/>
				<ListRow
					icon={ListChecks}
					title="Check your rows"
					description="Nothing is added until you say so."
				/>
			</ListGroup>
			<Notice icon={Lock}>
				The file is read on this phone. Imported entries are Only me.
			</Notice>
		</>
	);
}
