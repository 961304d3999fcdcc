// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from './config/appConfig';

export default createAppConfig();
