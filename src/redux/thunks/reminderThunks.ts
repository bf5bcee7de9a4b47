import { planReminders } from '@/domain/reminders/planReminders';
import { describeReminder } from '@/domain/reminders/reminderText';
import { getFireTime } from '@/domain/reminders/reminderTime';
import type { NotificationPermission, ScheduledNotification } from '@/services/messaging';

import { commitChanges } from '../commitChanges';
import { selectFormatter } from '../selectors/recordSelectors';
import { selectScheduledReminders } from '../selectors/reminderSelectors';
import type { AsyncThunk, StoreState } from '../store';

/** Plans inside the transaction, so the plan never reflects deleted or replaced records. */
function updateReminderLog(permission: NotificationPermission): AsyncThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitChanges(async (unitOfWork) => {
        const { preferences, digestSettings, supplyItems, reminderLog } = unitOfWork.records;
        const previousPlan = { delivered: reminderLog.delivered, scheduled: reminderLog.scheduled };
        const plan = planReminders({
          now: new Date(unitOfWork.now),
          previousPlan,
          supplies: supplyItems,
          isPermitted: permission === 'granted',
          isWeeklyNudgeEnabled: preferences.isWeeklyNudgeEnabled,
          isExpiryReminderEnabled: preferences.isExpiryReminderEnabled,
          digest: digestSettings.enabled && services.digestSender ? digestSettings : null,
        });
        if (JSON.stringify(plan) !== JSON.stringify(previousPlan)) {
          await unitOfWork.saveSingleton('reminderLog', plan);
        }
      }),
    );
}

function buildNotifications(state: StoreState): ScheduledNotification[] {
  const formatter = selectFormatter(state);
  return selectScheduledReminders(state).map((reminder) => ({
    id: `reminder-${reminder.date}`,
    kind: reminder.kind,
    fireAt: getFireTime(reminder.date),
    ...describeReminder(reminder, formatter),
  }));
}

/**
 * Returns a thunk that updates the reminder log and then the OS schedule. Its first run always
 * replaces the schedule, which the OS may have lost; later runs do so only when it differs.
 */
export function createReminderReconciler(): AsyncThunk {
  let appliedScheduleJson: string | null = null;

  return async (dispatch, getState, { services }) => {
    await dispatch(updateReminderLog(await services.notifications.getPermission()));

    // No await between reading the store and replaceSchedule: a deletion or restore could intervene.
    const notifications = buildNotifications(getState());
    const scheduleJson = JSON.stringify(notifications);
    if (scheduleJson === appliedScheduleJson) return;
    appliedScheduleJson = scheduleJson;
    try {
      await services.notifications.replaceSchedule(notifications);
    } catch (error) {
      appliedScheduleJson = null;
      throw error;
    }
  };
}

/** Shows the system prompt unless it has been answered, and plans with the answer. */
export function requestNotificationPermission(): AsyncThunk<NotificationPermission> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    let permission = await notifications.getPermission();
    if (permission === 'undetermined') permission = await notifications.requestPermission();
    await dispatch(updateReminderLog(permission));
    return permission;
  };
}
