import type {
  InboxResponse,
  NotificationPreferences,
  NotificationResponse,
  NotificationTarget,
} from "../api/generated/types.gen";

/** An unread "month closed" notification in the default workplace. */
export function createNotification({
  id = "notification-1",
  target,
  ...overrides
}: Partial<Omit<NotificationResponse, "target">> & {
  target?: Partial<NotificationTarget>;
} = {}): NotificationResponse {
  return {
    id,
    category: "payroll",
    title: "February 2027 is closed",
    body: "Your hours for the month are final.",
    workplaceName: "Juniper Café",
    createdAt: "2025-03-03T09:15:00-05:00",
    isRead: false,
    target: {
      type: "month_closed",
      workplaceId: "workplace-1",
      notificationId: id,
      month: "2027-02",
      ...target,
    },
    ...overrides,
  };
}

export function createInbox(
  items: NotificationResponse[],
  nextCursor: string | null = null,
): InboxResponse {
  return { items, nextCursor, unreadCount: items.filter(({ isRead }) => !isRead).length };
}

export function createPreferences(
  overrides: Partial<NotificationPreferences> = {},
): NotificationPreferences {
  return {
    messages: true,
    corrections: true,
    contracts: true,
    documents: true,
    payroll: true,
    account: true,
    ...overrides,
  };
}
