import type { FunctionDependencies } from '../common/dependencies';

export function createBillingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
