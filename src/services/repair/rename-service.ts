import { InvalidInputError } from '@/domain/errors';
import { getNextVersion } from '@/domain/record-version';
import { mapDraftValues } from '@/domain/repair/map-draft-values';
import {
	renameInTopic,
	renameText,
	renameValues,
	type TextRename,
	validateRename,
} from '@/domain/repair/rename-text';
import { TimeSlicer } from '@/domain/time-slicer';
import { getDraftContext } from '@/services/entry/draft-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { putEntryValues } from './put-entry-values';

function renameInHelpers(transaction: Transaction, topicId: string, rename: TextRename): void {
	for (const helper of transaction.getRows('helpers')) {
		if (helper.topicId !== topicId || helper.kind === 'target' || !helper.entryName) continue;
		const entryName = renameText(rename, helper.entryName);
		if (entryName === helper.entryName) continue;
		const version = getNextVersion(helper, transaction.currentTime);
		transaction.putRow('helpers', { ...helper, entryName, ...version });
	}
}

/** An imported file still has the old text, so its rows must be renamed to match their entries. */
function addRenameToLayouts(
	transaction: Transaction,
	topicId: string,
	{ field, oldText, newText }: TextRename,
): void {
	for (const layout of transaction.getRows('importLayouts')) {
		const { mapping } = layout;
		if (layout.topicId !== topicId || mapping.columnIndexByFieldId[field.id] === undefined)
			continue;
		const textRenames = [
			...(mapping.textRenames ?? []),
			{ fieldId: field.id, oldText, newText },
		];
		transaction.putRow('importLayouts', { ...layout, mapping: { ...mapping, textRenames } });
	}
}

/** Renames or merges a text value in every own row of a topic that holds it, or changes nothing. */
export function renameTextValue(
	context: ServiceContext,
	topicId: string,
	rename: TextRename,
): Promise<void> {
	return runTransaction(context, async (transaction) => {
		const { state, currentTime } = transaction;
		const error = validateRename(rename);
		if (error) throw new InvalidInputError('rename', [error]);

		const topic = transaction.getRow('topics', topicId);
		transaction.putRow('topics', {
			...renameInTopic(rename, topic),
			...getNextVersion(topic, currentTime),
		});
		if (rename.field.isEntryName) renameInHelpers(transaction, topicId, rename);
		addRenameToLayouts(transaction, topicId, rename);
		for (const draft of transaction.getRows('drafts')) {
			if (draft.topicId !== topicId) continue;
			const draftContext = getDraftContext(state, topic, state.entries.get(draft.id));
			transaction.putRow(
				'drafts',
				mapDraftValues(draft, draftContext, (values) => renameValues(rename, values)),
			);
		}
		await new TimeSlicer().visitItems(getTopicEntryList(state, topicId).getAll(), (entry) => {
			const values = renameValues(rename, entry.values);
			if (values !== entry.values) putEntryValues(transaction, entry, values);
		});
	});
}
