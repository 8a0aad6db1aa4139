import { useToast } from 'heroui-native/toast';
import { AccessibilityInfo } from 'react-native';

interface BannerRequest {
	readonly title: string;
	readonly description?: string;
	readonly isWarning?: boolean;
	readonly action?: { readonly label: string; readonly onPress: () => void };
}

const DURATION_MS = 3000;
const WARNING_DURATION_MS = 8000;

/** Returns a function that shows a short message at the top of the screen. */
export function useBanner(): (request: BannerRequest) => void {
	const { toast } = useToast();

	return ({ title, description, isWarning = false, action }) => {
		AccessibilityInfo.announceForAccessibility(
			description ? `${title}. ${description}` : title,
		);
		toast.show({
			label: title,
			description,
			variant: isWarning ? 'danger' : 'default',
			duration: isWarning ? WARNING_DURATION_MS : DURATION_MS,
			actionLabel: action?.label,
			onActionPress: ({ hide }) => {
				hide();
				action?.onPress();
			},
		});
	};
}
