import { msg } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useMemo } from 'react';

import { describeCondition } from '@/components/helpers/helper-text';
import { POSITION_LABELS } from '@/components/targets/target-text';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { Alert } from '@/domain/helpers/alert';
import { describeAlert } from '@/hooks/helpers/alert-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { listEntryAlerts } from '@/stores/entry-alerts';

function describeRow(formatter: Formatter, alert: Alert): { title: string; description: string } {
	const { helper, column, value, threshold } = alert;
	if (helper.kind === 'target') {
		return {
			title: formatter.translate(
				threshold.operator === '<' ? POSITION_LABELS.below : POSITION_LABELS.above,
			),
			description: describeAlert(formatter, alert),
		};
	}
	const valueText = formatValueText(formatter, column, value);
	return {
		title: describeCondition(formatter, column, helper),
		description: formatter.translate(msg`${valueText} meets your alert.`),
	};
}

interface EntryAlertsProps {
	readonly entry: Entry;
}

/** Names the thresholds that `entry` meets, since a notification shows no value. */
export function EntryAlerts({ entry }: EntryAlertsProps): ReactNode {
	const formatter = useFormatter();
	const { firstWeekday } = formatter;
	const state = useJournal((journalState) => journalState);
	const alerts = useMemo(
		() => listEntryAlerts(state, entry, firstWeekday),
		[state, entry, firstWeekday],
	);
	if (alerts.length === 0) return null;
	return (
		<ListGroup>
			{alerts.map((alert) => (
				<ListRow
					key={alert.helper.id}
					leading={<Icon icon={Bell} tone="danger" />}
					{...describeRow(formatter, alert)}
				/>
			))}
		</ListGroup>
	);
}
