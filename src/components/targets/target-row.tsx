import { useLingui } from '@lingui/react/macro';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import { describeColumn } from '@/hooks/helpers/alert-text';
import { useFormatter } from '@/hooks/use-formatter';

import { openTargetEditor } from './open-target-editor';
import { describeTarget } from './target-text';

export function TargetRow(columnTarget: ColumnTarget): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { topicId, fieldId, hasAlert } = columnTarget.target;
	const description = describeTarget(formatter, columnTarget);
	const alertText = t({ message: 'Alert\u00a0on', comment: 'The target’s alert is enabled' });
	return (
		<ListRow
			icon={TargetIcon}
			title={describeColumn(formatter, columnTarget.column)}
			description={hasAlert ? `${description} · ${alertText}` : description}
			onPress={() => openTargetEditor({ topicId, fieldId })}
		/>
	);
}
