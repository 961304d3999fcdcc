export function SharedEventScreen() {
  return null;
}
