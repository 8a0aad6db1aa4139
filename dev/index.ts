import './browser-polyfills';

import { renderHostPage } from './panel/host-page';
import { startPhone } from './phone/start-phone';

const MIN_HOST_PAGE_WIDTH = 800;

// The host page loads this entry point again in a phone-sized iframe.
if (window.self === window.top && window.innerWidth >= MIN_HOST_PAGE_WIDTH) {
	renderHostPage();
} else {
	void startPhone();
}
