export const auth = {
  email: "Correo",
  emailPlaceholder: "tu@example.com",
  password: "Contraseña",
  useAnotherAccount: "Usar otra cuenta",
  accountLoadFailed: "No se pudo cargar tu cuenta",
  signIn: {
    greeting: { morning: "Buenos días", afternoon: "Buenas tardes", evening: "Buenas noches" },
    tagline: "Tus horas, contratos y equipo en un solo lugar.",
    submit: "Iniciar sesión",
    useCode: "Entrar con un código",
    forgotPassword: "¿Olvidaste tu contraseña?",
    newHere: "¿Primera vez?",
    createAccount: "Crea una cuenta",
    sessionExpired:
      "Se cerró tu sesión. Vuelve a entrar para enviar lo que siga guardado en este teléfono.",
  },
  requestCode: {
    signIn: {
      title: "Entra con un código",
      message: "Te enviaremos un código de 6 dígitos por correo. No necesitas contraseña.",
    },
    createAccount: {
      title: "Crea una cuenta",
      message:
        "Solo necesitas un correo. Enviaremos un código de 6 dígitos para comprobar que es tuyo.",
    },
    resetPassword: {
      title: "Nueva contraseña",
      message:
        "Te enviaremos un código de 6 dígitos por correo. Escríbelo y elige una contraseña nueva.",
    },
    submit: "Enviarme un código",
    haveCode: "Ya tengo un código",
  },
  verifyCode: {
    title: "Revisa tu correo",
    message: "Escribe el código de 6 dígitos que enviamos a {{email}}. Vale por 10 minutos.",
    label: "Código de 6 dígitos",
    resend: "Enviar otro código",
    resendIn: "Enviar otro código en {{seconds}} s",
    resent: "Código nuevo enviado",
    spamHint: "¿No llega? Revisa la carpeta de spam.",
  },
  name: {
    title: "¿Cómo te llamas?",
    status: "Entraste como {{email}}",
    hint: "Tu equipo lo ve en los mensajes, y aparece en tus registros y contratos.",
    label: "Nombre completo",
  },
  validation: {
    emailRequired: "Escribe tu correo.",
    emailInvalid: "Escribe un correo como tu@example.com.",
    passwordRequired: "Escribe tu contraseña.",
    passwordTooShort: "Usa al menos {{count}} caracteres.",
    codeIncomplete: "Escribe los 6 dígitos.",
    nameRequired: "Escribe tu nombre.",
  },
  errors: {
    invalid_credentials:
      "El correo y la contraseña no coinciden. Inténtalo de nuevo o entra con un código.",
    invalid_code: "El código es incorrecto o venció. Revísalo o pide uno nuevo.",
    wrong_password: "Esa no es tu contraseña actual.",
    reauthentication_required: "Pasó demasiado tiempo. Confirma otra vez que eres tú.",
    account_locked: "Tu cuenta está bloqueada porque pediste eliminarla.",
  },
};
