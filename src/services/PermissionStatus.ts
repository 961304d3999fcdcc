/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Android reports "denied" before its first prompt too, so `canAskAgain` decides. */
export function toPermissionStatus(response: {
  status: string;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
