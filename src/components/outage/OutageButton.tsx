export function OutageButton(): null {
  return null;
}
