export function DigestCoordinator(): null {
  return null;
}
