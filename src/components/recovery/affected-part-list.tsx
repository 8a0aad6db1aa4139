import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { QuarantinedPage } from '@/db/quarantine';
import { useFormatter } from '@/hooks/use-formatter';

import { type AffectedPart, listAffectedParts } from './affected-parts';

interface AffectedPartListProps {
	readonly pages: readonly QuarantinedPage[];
	readonly photoCount: number;
}

export function AffectedPartList({ pages, photoCount }: AffectedPartListProps): ReactNode {
	const { formatNumber } = useFormatter();

	function formatRowCount({
		isCounted,
		isUpperBound,
		rowCount,
	}: AffectedPart): string | undefined {
		if (!isCounted) return undefined;
		return isUpperBound ? `Up to ${formatNumber(rowCount)}` : formatNumber(rowCount);
	}

	return (
		<ListGroup>
			{listAffectedParts(pages).map((part) => (
				<ListRow
					key={part.title}
					icon={part.icon}
					title={part.title}
					description={part.description}
					valueText={formatRowCount(part)}
				/>
			))}
			{photoCount > 0 && (
				<ListRow
					icon={Image}
					title="Photos"
					description="They return with their entries."
					valueText={formatNumber(photoCount)}
				/>
			)}
		</ListGroup>
	);
}
