export function DataControls() {
  return null;
}
