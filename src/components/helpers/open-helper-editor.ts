import { router } from 'expo-router';

interface HelperEditorParams {
	readonly topicId: string;
	/** Absent for a new helper. */
	readonly helperId?: string;
	/** The kind that a new helper starts with, if it is not a stat. */
	readonly kind?: 'alert';
}

export function openHelperEditor(params: HelperEditorParams): void {
	router.push({ pathname: '/topic/[topicId]/helper', params: { ...params } });
}
