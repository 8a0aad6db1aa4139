import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { ValueRow } from '@/components/entry/value-row';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { getColumnValues } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { formatFigure } from '@/domain/format/figure-format';
import { pairPartnerFields } from '@/domain/shared-topic/partner-fields';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

/** For a partner's entry, says that it is withdrawn, or shows the values that have no field here. */
export function PartnerEntrySection({ entry }: { readonly entry: Entry }): ReactNode {
	const { t } = useLingui();
	const { source } = entry;
	const formatter = useFormatter();
	const link = useJournal((state) => state.partnerLinks.get(source?.linkId ?? ''));
	const topic = useJournal((state) => state.topics.get(entry.topicId));
	const storedValues = useJournal((state) => state.entries.get(entry.id)?.values);
	if (source?.isWithdrawn) {
		const { authorName } = source;
		return (
			<Notice icon={Info}>
				{t`${authorName} deleted this entry or stopped sharing it, so it no longer counts.`}
			</Notice>
		);
	}
	if (!source || !link || !topic || !storedValues) return null;

	const { fields } = source.topic;
	const pairs = pairPartnerFields(topic, fields, link.localFieldIdByFieldId);
	const unpairedFields = fields.filter(
		(field) => !pairs.some(({ partnerField }) => partnerField === field),
	);
	const columnValues = getColumnValues(unpairedFields, storedValues);
	if (columnValues.length === 0) return null;
	return (
		<Section title={t`Not counted`} footnote={t`These match none of your topic’s fields.`}>
			<ListGroup>
				{columnValues.map(({ column, value }) => (
					<ValueRow
						key={column.id}
						label={column.name}
						value={formatFigure(formatter, column, value)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
