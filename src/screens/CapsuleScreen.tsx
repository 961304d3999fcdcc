export function CapsuleScreen() {
  return null;
}
