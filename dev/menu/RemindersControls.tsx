export function RemindersControls() {
  return null;
}
