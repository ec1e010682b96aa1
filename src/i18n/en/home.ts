export const home = {
  greeting: "Hi, {{name}}",
  off: "Off",
  working: "Working",
  pendingSync: "Pending sync",
  needsCorrection: "Needs correction",
  button: { in: "Start work", out: "End work" },
  tapSaved: { in: "Started work at {{time}}", out: "Ended work at {{time}}" },
  figures: {
    today: "Today",
    thisShift: "This shift",
    thisWeek: "This week",
    started: "Started",
    startedOn: "Started {{day}}",
    ended: "Ended",
    endedOn: "Ended {{day}}",
    noShifts: "No shifts yet",
  },
  summary: {
    since: "Since {{time}} · {{duration}}",
    ended: "Ended {{time}}",
  },
  doubleTap: {
    in: {
      title: "You’ve just ended work",
      message_one: "You can start again in {{count}} second.",
      message_other: "You can start again in {{count}} seconds.",
    },
    out: {
      title: "You’ve just started work",
      message_one: "You can end work in {{count}} second.",
      message_other: "You can end work in {{count}} seconds.",
    },
  },
  storageFailed: {
    title: "That tap wasn’t saved",
    message: "Free up some space on this phone, then tap again.",
  },
  queueCorrupt:
    "Some taps saved on this phone couldn’t be read. Check your recent days in Records.",
  sync: {
    offline: "You’re offline. You can still start and end work; it will sync by itself.",
    offlineTap: {
      in: "You’re offline. Your {{time}} start is saved on this phone and will sync by itself.",
      out: "You’re offline. Your {{time}} end is saved on this phone and will sync by itself.",
    },
    offlineTaps_one:
      "You’re offline. {{count}} tap is saved on this phone and will sync by itself.",
    offlineTaps_other:
      "You’re offline. {{count}} taps are saved on this phone and will sync by themselves.",
    delayed_one:
      "Can’t reach Daymark yet. Your tap is saved on this phone and will sync by itself.",
    delayed_other:
      "Can’t reach Daymark yet. {{count}} taps are saved on this phone and will sync by themselves.",
  },
  notRecorded: {
    in: "Your {{time}} start on {{date}} wasn’t recorded",
    out: "Your {{time}} end on {{date}} wasn’t recorded",
  },
  rejectionReasons: {
    ignored: "It came within a minute of another tap.",
    membership_inactive: "You were no longer a member of this workplace. Tell your manager.",
    account_locked: "Your account is locked because you asked for its deletion.",
    unknown: "Daymark couldn’t accept it. Ask your manager to add the time.",
  },
  dismiss: "Dismiss",
  flaggedShift: {
    openTitle: "Did you forget to end work?",
    openMessage: "Your shift on {{date}} has been open for over 16 hours.",
    endedTitle: "A shift needs correction",
    endedMessage: "Your shift on {{date}} was recorded as {{duration}}.",
  },
  otherWorkplace: { title: "You’re still working at {{workplace}}", action: "Switch" },
  review: "Review",
  estimate: {
    title: "{{value}} so far",
    subtitle: "{{month}} estimate · {{duration}}",
    subtitleWithoutRate: "{{month}} · Rate not set",
  },
  errors: {},
  fieldErrors: {},
} as const;
