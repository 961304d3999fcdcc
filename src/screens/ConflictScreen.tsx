export function ConflictScreen() {
  return null;
}
