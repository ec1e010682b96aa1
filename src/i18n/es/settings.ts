export const settings = {
  sections: { account: "Cuenta", preferences: "Preferencias", help: "Ayuda y privacidad" },
  version: "Daymark {{version}}",
  profile: {
    title: "Perfil",
    emailHint: "Inicias sesión con este correo.",
    saved: "Perfil guardado",
  },
  password: {
    title: "Contraseña",
    notSet: "Sin definir",
    current: "Contraseña actual",
    new: "Contraseña nueva",
    hint: "Al menos {{count}} caracteres. Al guardar se cierra la sesión en tus otros dispositivos.",
    submit: "Guardar contraseña",
    saved: "Contraseña guardada",
    forgot: "¿La olvidaste? Recibe un código",
    confirmTitle: "Primero, confirma que eres tú",
    confirmMessage:
      "Enviaremos un código de 6 dígitos a {{email}}. Después podrás elegir una contraseña.",
  },
  appearance: {
    title: "Apariencia",
    light: "Clara",
    dark: "Oscura",
    system: "Sistema",
    hint: "Sigue el ajuste de tu teléfono",
  },
  language: {
    title: "Idioma",
    system: "Sistema",
    systemHint: "Sigue a tu teléfono: {{language}}",
    note: "Las notificaciones, los correos y los contratos que firmas también usan este idioma. Lo que escriben las personas no se traduce.",
  },
  signOut: {
    label: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Para volver a entrar necesitarás tu contraseña o un código por correo.",
  },
  unsent: {
    taps_one: "{{count}} marcación sin sincronizar",
    taps_other: "{{count}} marcaciones sin sincronizar",
    messages_one: "{{count}} mensaje sin enviar",
    messages_other: "{{count}} mensajes sin enviar",
    notice: "No se enviará nada hasta que vuelvas a iniciar sesión en este teléfono.",
  },
  signOutEverywhere: {
    label: "Cerrar todas las sesiones",
    title: "¿Cerrar todas las sesiones?",
    message: "Se cerrará tu sesión en este teléfono y en todos los demás dispositivos.",
  },
};
