export function MilestoneNotificationRow(_props: { isOn: boolean; onChange(isOn: boolean): void }) {
  return null;
}
