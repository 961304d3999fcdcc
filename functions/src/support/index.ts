import type { FunctionDependencies } from '../common/dependencies';

export function createSupportFunctions(_dependencies: FunctionDependencies) {
  return {};
}
