// Must be first: the modules below read the polyfilled globals while they load.
import '@/install-polyfills';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeAdapters } from '@/adapters/native/create-native-adapters';
import { logUncaughtErrors } from '@/adapters/native/log-uncaught-errors';
import { registerApp } from '@/register-app';

void preventAutoHideAsync();
const adapters = createNativeAdapters();
logUncaughtErrors(adapters.errorLog);
registerApp(adapters);
