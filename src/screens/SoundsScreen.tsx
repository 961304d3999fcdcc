export function SoundsScreen() {
  return null;
}
