import type { ReactNode } from 'react';

import type { HelperInput } from '@/domain/helper';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import { useHelperWindow } from '@/hooks/helpers/use-helper-window';

import { AlertOutput } from './alert-output';
import { OutputHeader } from './output-header';
import { StatOutput } from './stat-output';
import { TrendOutput } from './trend-output';

interface HelperOutputProps {
	readonly topic: Topic;
	readonly helper: HelperInput;
	readonly lastFiredAt?: number;
	readonly isHalfWidth?: boolean;
}

/** The current result of a saved helper, or of the editor's draft. */
export function HelperOutput({
	topic,
	helper,
	lastFiredAt,
	isHalfWidth = false,
}: HelperOutputProps): ReactNode {
	const helperWindow = useHelperWindow(topic, helper);
	if (!helperWindow) {
		const column = findHelperColumn(topic, helper.fieldId);
		return column && <OutputHeader column={column} caption="Calculating…" />;
	}
	switch (helper.kind) {
		case 'stat':
			return <StatOutput {...helperWindow} helper={helper} isHalfWidth={isHalfWidth} />;
		case 'trend':
			return <TrendOutput {...helperWindow} helper={helper} color={topic.color} />;
		case 'alert':
			return <AlertOutput {...helperWindow} helper={helper} lastFiredAt={lastFiredAt} />;
	}
}
