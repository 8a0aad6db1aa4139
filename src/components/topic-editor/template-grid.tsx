import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TopicTemplate } from '@/domain/templates/template-fields';

import { TemplateTile } from './template-tile';

interface TemplateGridProps {
	readonly templates: readonly TopicTemplate[];
	readonly onSelect: (template: TopicTemplate) => void;
}

export function TemplateGrid({ templates, onSelect }: TemplateGridProps): ReactNode {
	return (
		<View className="-m-1.5 flex-row flex-wrap">
			{templates.map((template) => (
				<TemplateTile
					key={template.key}
					template={template}
					onPress={() => onSelect(template)}
				/>
			))}
		</View>
	);
}
