export function ResetHistoryScreen() {
  return null;
}
