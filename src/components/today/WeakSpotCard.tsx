export function WeakSpotCard() {
  return null;
}
