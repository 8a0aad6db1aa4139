/** The entry point of `npm run test:bundle`. Neither suite needs a mobile SDK. */
import './check-native-projects';
import './check-bundles';
