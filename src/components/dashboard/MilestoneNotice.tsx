export function MilestoneNotice(): null {
  return null;
}
