export function IconOffer() {
  return null;
}
