export function HomeAd() {
  return null;
}
