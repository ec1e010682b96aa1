export const support = {
  title: "Contact support",
  status: "Answers arrive here, with a notification",
  write: "Write to support",
  empty: {
    title: "How can we help?",
    message: "Ask about your account or report a problem. For wrong hours, request a correction.",
  },
  categories: { bug: "A problem", account: "My account", other: "Other" },
  statuses: { open: "Waiting", answered: "Answered" },
  answeredOn: "Daymark support · {{date}}",
  form: {
    status: "Your managers don’t see this",
    category: "What is it about?",
    body: "Your message",
    placeholders: {
      bug: "What happened, and what did you expect?",
      account: "What do you need help with?",
      other: "What’s on your mind?",
    },
    bodyRequired: "Write a few words so we can help.",
    send: "Send",
    sent: "Sent to support",
  },
} as const;
