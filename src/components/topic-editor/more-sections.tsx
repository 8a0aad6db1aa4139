import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';
import type { TopicForm } from '@/hooks/topics/use-topic-form';

import { CardSection } from './card-section';
import { FormulaSection } from './formula-section';
import { HeadlineSection } from './headline-section';
import { OneTapSection } from './one-tap-section';

interface MoreSectionsProps {
	readonly form: TopicForm;
	readonly errorRowRef: Ref<View>;
	readonly recentEntries: readonly Entry[];
}

/** The settings that most topics leave alone, behind one row until the topic uses them. */
export function MoreSections({ form, errorRowRef, recentEntries }: MoreSectionsProps): ReactNode {
	const { t } = useLingui();
	const [isExpanded, setIsExpanded] = useState(false);
	const isUsed = form.draft.formulas.length > 0 || form.draft.hasOneTapEntry;
	if (isUsed && !isExpanded) setIsExpanded(true);

	if (!isExpanded) {
		return (
			<ListGroup>
				<Touchable aria-expanded={false} onPress={() => setIsExpanded(true)}>
					<ListRow
						icon={SlidersHorizontal}
						title={t`More`}
						description={t`Formulas, one-tap entry and cards`}
						trailing={<Icon icon={ChevronDown} size={18} tone="muted" />}
					/>
				</Touchable>
			</ListGroup>
		);
	}
	return (
		<>
			<FormulaSection form={form} errorRowRef={errorRowRef} recentEntries={recentEntries} />
			<View ref={form.errors[0]?.code === 'invalid-one-tap-entry' ? errorRowRef : undefined}>
				<OneTapSection form={form} />
			</View>
			<HeadlineSection
				topic={form.topic}
				onChange={(headlineFieldIds) => form.updateDraft({ headlineFieldIds })}
			/>
			<CardSection
				topic={form.topic}
				onChange={(cardFieldIds) => form.updateDraft({ cardFieldIds })}
			/>
		</>
	);
}
