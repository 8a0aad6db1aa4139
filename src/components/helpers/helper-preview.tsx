import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { WindowHelper } from '@/domain/helper';
import { getRetainedFiredAt } from '@/domain/helpers/alert';
import type { Topic } from '@/domain/topic';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useSeriesSource } from '@/hooks/topics/use-series-source';

import { AlertChart } from './alert-chart';
import { HelperOutput } from './helper-output';
import { SAFETY_NOTICE } from './helper-text';

const FOOTNOTES: Partial<Record<WindowHelper['kind'], string>> = {
	trend: 'The arrow stays level while the change per day is under 1% of the average.',
	alert: SAFETY_NOTICE,
};

interface HelperPreviewProps {
	readonly topic: Topic;
	readonly form: HelperForm;
	readonly savedHelper?: WindowHelper;
}

export function HelperPreview({ topic, form, savedHelper }: HelperPreviewProps): ReactNode {
	const { input, errorCodes } = form;
	const isValid = errorCodes.length === 0;
	const hasWindow = !errorCodes.includes('invalid-window');
	const missingInput = hasWindow ? 'a threshold' : 'a number of days';
	const lastFiredAt = input.kind === 'alert' ? getRetainedFiredAt(input, savedHelper) : undefined;
	// The card keeps a chart's height, so that an invalid keystroke does not move the focused input.
	const hasChart =
		useSeriesSource(topic).entryList.entryCount > 0 &&
		(input.kind === 'alert' || (input.kind === 'trend' && input.enabled));
	return (
		<Section title="Preview" footnote={FOOTNOTES[input.kind]}>
			<Card className={cn('justify-center gap-3 p-4', hasChart && 'min-h-58')}>
				<View className="min-h-16 justify-center">
					{isValid ? (
						<HelperOutput topic={topic} helper={input} lastFiredAt={lastFiredAt} />
					) : (
						<Text variant="small" tone="muted" className="text-center">
							{`Enter ${missingInput} to see the result.`}
						</Text>
					)}
				</View>
				{input.kind === 'alert' && hasWindow && (
					<AlertChart
						topic={topic}
						helper={input}
						threshold={isValid ? input.threshold : undefined}
					/>
				)}
			</Card>
		</Section>
	);
}
