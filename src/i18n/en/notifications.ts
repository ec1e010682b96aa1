// The text of each notification comes from the server, in the user's language.
export const notifications = {
  title: "Notifications",
  channelName: "Messages and work updates",
  on: "On",
  off: "Off",
  unread: "Unread",
  unreadCount_zero: "You’re all caught up",
  unreadCount_one: "{{count}} unread",
  unreadCount_other: "{{count}} unread",
  markAllRead: "Mark all read",
  empty: {
    title: "Nothing here yet",
    message: "News about corrections, contracts, documents and pay will show up here.",
  },
  permission: {
    title: "Don’t miss anything from work",
    message: "Get an alert for new messages, decisions and documents that are about to expire.",
    allow: "Turn on alerts",
    dismiss: "Not now",
    deniedTitle: "Alerts are off on this phone",
    deniedMessage: "You’ll only see what’s new when you open Daymark.",
  },
  settings: {
    open: "Notification settings",
    status: "Choose what alerts you",
    note: "Turning one off silences its alerts. You’ll still see what’s new in the app, with its badge.",
  },
  categories: {
    messages: { label: "Messages", description: "New messages and comments" },
    corrections: { label: "Corrections", description: "Requests and decisions" },
    contracts: { label: "Contracts", description: "Sent, changed or signed" },
    documents: { label: "Documents", description: "Renewal reminders" },
    payroll: { label: "Payroll", description: "A month closes or reopens" },
    account: { label: "Support and account", description: "Replies and data exports" },
  },
  errors: {},
  fieldErrors: {},
} as const;
