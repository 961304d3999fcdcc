import type { FunctionDependencies } from '../../functions/src/common/dependencies';

export function createDevBillingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
