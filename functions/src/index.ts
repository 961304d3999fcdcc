import { createAccountFunctions } from './account';
import { createAppleSignIn } from './account/appleSignIn';
import { createBillingFunctions } from './billing';
import { createDependencies } from './common/dependencies';
import { createSharingFunctions } from './sharing';
import { createSupportFunctions } from './support';
import { createSyncFunctions } from './sync';

const dependencies = createDependencies();

// Each key becomes the name of a deployed function.
module.exports = {
  ...createAccountFunctions(dependencies, createAppleSignIn()),
  ...createBillingFunctions(dependencies),
  ...createSharingFunctions(dependencies),
  ...createSupportFunctions(dependencies),
  ...createSyncFunctions(dependencies),
};
