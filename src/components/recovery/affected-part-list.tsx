import type { MessageDescriptor } from '@lingui/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { QuarantinedPage } from '@/db/quarantine';
import type { Formatter } from '@/domain/format/formatter';
import { useFormatter } from '@/hooks/use-formatter';

import { type AffectedPart, listAffectedParts } from './affected-parts';

function getPartTitle(
	{ formatNumber }: Formatter,
	{ title, isUpperBound, rowCount }: AffectedPart,
): MessageDescriptor {
	if (typeof title !== 'function') return title;
	const { exact, upperBound } = title(rowCount, formatNumber(rowCount));
	return isUpperBound ? upperBound : exact;
}

interface AffectedPartListProps {
	readonly pages: readonly QuarantinedPage[];
	readonly photoCount: number;
}

export function AffectedPartList({ pages, photoCount }: AffectedPartListProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const count = formatter.formatNumber(photoCount);

	return (
		<ListGroup>
			{listAffectedParts(pages).map((part) => (
				<ListRow
					key={part.description.id}
					icon={part.icon}
					title={t(getPartTitle(formatter, part))}
					description={t(part.description)}
				/>
			))}
			{photoCount > 0 && (
				<ListRow
					icon={Image}
					title={t`${plural(photoCount, { one: `${count} photo`, other: `${count} photos` })}`}
					description={t`A photo returns with its entry.`}
				/>
			)}
		</ListGroup>
	);
}
