import type { FunctionDependencies } from '../common/dependencies';

export function createSharingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
