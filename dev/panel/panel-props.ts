import type { PhoneController } from '../phone/phone-controller';
import type { StandInAnswers } from '../stand-ins/answers';

export interface PanelProps {
	readonly phone: PhoneController;
	/** `query` holds launch options, such as `?reset`. */
	readonly onRestart: (query?: string) => void;
}

export interface SectionProps extends PanelProps {
	readonly answers: StandInAnswers;
	readonly setAnswers: (answers: Partial<StandInAnswers>) => void;
}
