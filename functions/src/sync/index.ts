import type { FunctionDependencies } from '../common/dependencies';

export function createSyncFunctions(_dependencies: FunctionDependencies) {
  return {};
}
