import type { ResidualFiles } from '../src/services/residualFiles/ResidualFiles';

export function createFakeResidualFiles(): ResidualFiles & { names: Set<string> } {
  const names = new Set<string>();
  return { names, removeAll: async () => names.clear() };
}
