import type { FunctionDependencies } from '../common/dependencies';

export function createAccountFunctions(_dependencies: FunctionDependencies) {
  return {};
}
