export function WidgetsControls() {
  return null;
}
