import { router } from 'expo-router';

interface TargetEditorParams {
	readonly topicId: string;
	/** The column to list first. */
	readonly fieldId?: string;
}

export function openTargetEditor(params: TargetEditorParams): void {
	router.push({ pathname: '/topic/[topicId]/targets', params: { ...params } });
}
