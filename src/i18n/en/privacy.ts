export const privacy = {
  download: {
    title: "Download my data",
    status: "One ZIP file for all your workplaces",
    contents: "What’s inside",
    records: {
      title: "Work records",
      message: "Shifts, corrections, pay rates and monthly totals",
    },
    contracts: { title: "Contracts", message: "Every version, with the signed PDFs" },
    documents: { title: "Documents", message: "The photos you submitted" },
    messages: { title: "Messages", message: "The texts and photos you sent" },
    account: { title: "Account", message: "Profile, food options and support inquiries" },
    hint: "The file includes photos of your documents, so keep it somewhere private.",
    action: "Download",
    preparing: "Preparing your file. With many photos this can take a minute.",
    failed:
      "We couldn’t download your data. Check your connection and try again. You can download it up to 5 times an hour.",
    fileName: "Daymark data.zip",
  },
  deletion: {
    title: "Request data deletion",
    status: "You have 14 days to change your mind",
    requestedTitle: "Data deletion",
    requestedStatus: "Requested",
    lock: {
      title: "Your account locks right away",
      message:
        "You can’t record work or send messages. You can still sign in, read, download your data, contact support or cancel.",
    },
    erasedOn: "Erased on {{date}}",
    erased: {
      account: "Your sign-in, email and devices",
      messages: "Your messages and their photos",
      documents: "Your documents and their photos",
      other: "Notifications, food options and support inquiries",
    },
    kept: "Kept by your workplaces",
    keptUntil: "Until {{date}}",
    keptHint:
      "Employers must keep work records: your name, shifts, corrections, pay rates, contracts and their history. On that date these are deleted too.",
    downloadFirst: "Download my data first",
    action: "Delete my account",
    confirmTitle: "Delete your account?",
    confirmMessage:
      "It locks now and is erased on {{date}}. You can cancel until then. After that it can’t be undone.",
    confirm: "Request deletion",
    keep: "Keep my account",
    requested: "Deletion requested",
  },
  blockers: {
    title: "Do this first",
    hint: "Finish the steps under “Do this first” to continue.",
    openShift: "End your shift",
    openShiftMessage: "At {{workplace}}, open since {{date}}",
    handover: "Make someone else a manager",
    handoverMessage: "You’re the only manager of {{workplace}}",
    handoverWhileLocked:
      "You’re the only manager of {{workplace}}. Without another, it closes for everyone when your account is erased.",
    tapsMessage: "Go online and wait until they’re sent",
    messagesMessage: "Send or delete them",
  },
  locked: {
    pill: "Locked",
    title: "Your account is locked",
    message: "You asked us to delete your data, so you can’t record work or send messages.",
    messageWithDate:
      "It will be erased on {{date}}. Until then you can’t record work or send messages.",
    details: "See what’s erased",
    cancel: "Cancel deletion",
    cancelled: "Deletion cancelled",
    cancelledMessage: "Your account works as before.",
    cancelFailed: "Couldn’t cancel the deletion",
  },
  exports: {
    title: "Deleted accounts",
    status: "The work records you must keep",
    dates: "Deleted {{erasureDate}}\nKept until {{purgeDate}}",
    download: "Download the records of {{name}}",
    preparing: "Preparing",
    hint: "Each ZIP file holds the member’s shifts, corrections, pay rates and contracts. On the date shown, the file and the records are deleted for good.",
    empty: {
      title: "No deleted accounts",
      message: "When a member deletes their account, you can download their work records here.",
    },
    failed: "Couldn’t download the records",
    failedMessage: "Check your connection and try again.",
    fileName: "{{name}} work records.zip",
  },
  errors: {
    deletion_blocked: "You have an open shift, or a workplace needs another manager first.",
  },
  fieldErrors: {},
} as const;
