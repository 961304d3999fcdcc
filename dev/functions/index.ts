import { createAccountFunctions } from '../../functions/src/account';
import { createDependencies } from '../../functions/src/common/dependencies';
import { createSharingFunctions } from '../../functions/src/sharing';
import { createSupportFunctions } from '../../functions/src/support';
import { createSyncFunctions } from '../../functions/src/sync';
import { createDevBillingFunctions } from './billing';
import { fakeAppleSignIn } from './fakeAppleSignIn';

const dependencies = createDependencies();

// The deployed functions, with fakes in place of Apple's and Google's servers.
module.exports = {
  ...createAccountFunctions(dependencies, fakeAppleSignIn),
  ...createDevBillingFunctions(dependencies),
  ...createSharingFunctions(dependencies),
  ...createSupportFunctions(dependencies),
  ...createSyncFunctions(dependencies),
};
