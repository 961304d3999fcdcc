// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { assertReleaseEnvironment } from './config/account';
import { createAppConfig } from './config/appConfig';

// A development build runs the dev entry, which uses the emulators.
if (process.env.APP_VARIANT !== 'development') assertReleaseEnvironment(process.env);

export default createAppConfig();
