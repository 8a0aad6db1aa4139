import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ReadingCard } from '@/components/entry/reading-card';
import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { getEntryText } from '@/domain/entry-editor/build-entry-input';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import { useAdapters } from '@/hooks/use-app';
import { getPhotoUri } from '@/services/entry/photo-service';

interface ExampleResultSheetProps extends SheetControlProps {
	readonly form: EditorForm;
}

/** Shows the example as the card that it would be in the Feed. */
export function ExampleResultSheet({ form, ...sheetProps }: ExampleResultSheetProps): ReactNode {
	const { t } = useLingui();
	const adapters = useAdapters();
	return (
		<Sheet
			{...sheetProps}
			title={t`That’s an entry`}
			description={t`Real ones go to your Feed, ready to chart, search and compare. This one isn’t saved.`}
		>
			{form.entryForms.map(({ draft, resolvedDraft }, index) => (
				<ReadingCard
					key={index}
					topic={form.topic}
					values={resolvedDraft.values}
					caption={{ text: t`Example` }}
					note={getEntryText(draft, resolvedDraft)}
					photoUri={draft.photoFileName && getPhotoUri(adapters, draft.photoFileName)}
					className="border border-border"
				/>
			))}
			<Button label={t`Close the example`} onPress={navigateBack} />
		</Sheet>
	);
}
