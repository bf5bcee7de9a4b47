export function ReminderCoordinator(): null {
  return null;
}
