export function PendingLinksBanner() {
  return null;
}
