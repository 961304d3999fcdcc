export function EventInsightsScreen() {
  return null;
}
