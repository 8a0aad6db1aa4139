import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import { describeColumn } from '@/hooks/helpers/alert-text';
import { useFormatter } from '@/hooks/use-formatter';

import { openTargetEditor } from './open-target-editor';
import { describeTarget } from './target-text';

export function TargetRow(columnTarget: ColumnTarget): ReactNode {
	const { topicId, fieldId, hasAlert } = columnTarget.target;
	const description = describeTarget(useFormatter(), columnTarget);
	return (
		<ListRow
			icon={TargetIcon}
			title={describeColumn(columnTarget.column)}
			description={hasAlert ? `${description} · Alert\u00a0on` : description}
			onPress={() => openTargetEditor({ topicId, fieldId })}
		/>
	);
}
