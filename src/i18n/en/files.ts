export const files = {
  own: "Your files",
  status: {
    action_one: "{{count}} thing needs you",
    action_other: "{{count}} things need you",
    none: "Nothing needs you",
  },
  sections: { documents: "Documents", contracts: "Contracts" },
  formerMember: "You no longer work at {{workplace}}. You can still read your files.",
  errors: {},
  fieldErrors: {},
} as const;
