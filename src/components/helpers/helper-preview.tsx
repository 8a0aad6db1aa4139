import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Helper } from '@/domain/helper';
import { getRetainedFiredAt } from '@/domain/helpers/alert';
import type { Topic } from '@/domain/topic';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';

import { HelperOutput } from './helper-output';

interface HelperPreviewProps {
	readonly topic: Topic;
	readonly form: HelperForm;
	readonly savedHelper?: Helper;
}

export function HelperPreview({ topic, form, savedHelper }: HelperPreviewProps): ReactNode {
	const { input, errorCodes } = form;
	const missingInput = errorCodes.includes('invalid-window') ? 'a number of days' : 'a threshold';
	const lastFiredAt = input.kind === 'alert' ? getRetainedFiredAt(input, savedHelper) : undefined;
	return (
		<Section title="Preview">
			<Card className="min-h-26 justify-center p-4">
				{errorCodes.length === 0 ? (
					<HelperOutput topic={topic} helper={input} lastFiredAt={lastFiredAt} />
				) : (
					<Text variant="small" tone="muted" className="text-center">
						{`Enter ${missingInput} to see the result.`}
					</Text>
				)}
			</Card>
		</Section>
	);
}
