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
	const { formatCount } = useFormatter();

	function formatTitle({ title, isUpperBound, rowCount }: AffectedPart): string {
		if (typeof title === 'string') return title;
		const countText = formatCount(rowCount, title.singular, title.plural);
		return isUpperBound ? `Up to ${countText}` : countText;
	}

	return (
		<ListGroup>
			{listAffectedParts(pages).map((part) => (
				<ListRow
					key={part.description}
					icon={part.icon}
					title={formatTitle(part)}
					description={part.description}
				/>
			))}
			{photoCount > 0 && (
				<ListRow
					icon={Image}
					title={formatCount(photoCount, 'photo', 'photos')}
					description="A photo returns with its entry."
				/>
			)}
		</ListGroup>
	);
}
