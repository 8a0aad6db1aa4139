import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { describeCondition } from '@/components/helpers/helper-text';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Entry } from '@/domain/entry';
import { formatValueText } from '@/domain/format/value-format';
import { findMatchingAlerts } from '@/domain/helpers/alert';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

interface EntryAlertsProps {
	readonly entry: Entry;
}

/** Names the thresholds that `entry` meets, since a notification shows no value. */
export function EntryAlerts({ entry }: EntryAlertsProps): ReactNode {
	const formatter = useFormatter();
	const topics = useJournal((state) => state.topics);
	const helpers = useJournal((state) => state.helpers);
	const values = useEntryValues(entry);
	const alerts = findMatchingAlerts({ topics, helpers }, { ...entry, values });
	if (alerts.length === 0) return null;
	return (
		<ListGroup>
			{alerts.map(({ helper, column, value }) => (
				<ListRow
					key={helper.id}
					leading={<Icon icon={Bell} tone="danger" />}
					title={describeCondition(formatter, column, helper.threshold)}
					description={`${formatValueText(formatter, column, value)} meets your alert.`}
				/>
			))}
		</ListGroup>
	);
}
