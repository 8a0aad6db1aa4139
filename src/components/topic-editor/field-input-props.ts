import type { FieldDraft } from '@/domain/topic-editor/field-draft';
import type { TopicDraftError } from '@/domain/topic-editor/topic-draft';
import type { FieldDef } from '@tare/protocol/field';

export interface FieldInputProps {
	readonly draft: FieldDraft;
	/** The draft as it would be saved. */
	readonly field: FieldDef;
	/** The errors of the whole topic. */
	readonly errors: readonly TopicDraftError[];
	readonly onChange: (changes: Partial<FieldDraft>) => void;
}
