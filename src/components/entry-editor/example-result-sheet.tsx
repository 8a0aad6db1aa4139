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
	const adapters = useAdapters();
	return (
		<Sheet
			{...sheetProps}
			title="That’s an entry"
			description="Real ones go to your Feed, ready to chart, search and compare. This one isn’t saved."
		>
			{form.entryForms.map(({ draft, resolvedDraft }, index) => (
				<ReadingCard
					key={index}
					topic={form.topic}
					values={resolvedDraft.values}
					caption={{ text: 'Example' }}
					note={getEntryText(draft, resolvedDraft)}
					photoUri={draft.photoFileName && getPhotoUri(adapters, draft.photoFileName)}
					className="border border-border"
				/>
			))}
			<Button label="Close the example" onPress={navigateBack} />
		</Sheet>
	);
}
