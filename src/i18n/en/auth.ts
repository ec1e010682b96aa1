export const auth = {
  email: "Email",
  emailPlaceholder: "you@example.com",
  password: "Password",
  useAnotherAccount: "Use another account",
  accountLoadFailed: "Couldn’t load your account",
  signIn: {
    greeting: { morning: "Good morning", afternoon: "Good afternoon", evening: "Good evening" },
    tagline: "Your hours, contracts and team in one place.",
    submit: "Sign in",
    useCode: "Email me a code instead",
    forgotPassword: "Forgot password?",
    newHere: "New here?",
    createAccount: "Create an account",
    sessionExpired:
      "You’ve been signed out. Sign in again to send anything still saved on this phone.",
  },
  requestCode: {
    signIn: {
      title: "Sign in with a code",
      message: "We’ll email you a 6-digit code. No password needed.",
    },
    createAccount: {
      title: "Create an account",
      message: "All you need is an email address. We’ll send a 6-digit code to check it’s yours.",
    },
    resetPassword: {
      title: "Reset your password",
      message: "We’ll email you a 6-digit code. Enter it, then choose a new password.",
    },
    submit: "Email me a code",
    haveCode: "I already have a code",
  },
  verifyCode: {
    title: "Check your email",
    message: "Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.",
    label: "6-digit code",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}}s",
    resent: "New code sent",
    spamHint: "Nothing yet? Check your spam folder.",
  },
  name: {
    title: "What’s your name?",
    status: "Signed in as {{email}}",
    hint: "Your team sees it in messages, and it goes on your work records and contracts.",
    label: "Full name",
  },
  validation: {
    emailRequired: "Enter your email address.",
    emailInvalid: "Enter an email address like you@example.com.",
    passwordRequired: "Enter your password.",
    codeIncomplete: "Enter all 6 digits.",
    nameRequired: "Enter your name.",
  },
  errors: {
    invalid_credentials: "That email and password don’t match. Try again, or sign in with a code.",
    invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
    wrong_password: "That isn’t your current password.",
    reauthentication_required: "That took a little too long. Confirm it’s you again.",
    account_locked: "Your account is locked because you asked for it to be deleted.",
  },
  fieldErrors: {},
} as const;
