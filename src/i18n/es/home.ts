export const home = {
  greeting: "Hola, {{name}}",
  off: "Fuera de turno",
  working: "En turno",
  pendingSync: "Sin sincronizar",
  needsCorrection: "Por corregir",
  button: { in: "Marcar entrada", out: "Marcar salida" },
  tapSaved: { in: "Entrada marcada: {{time}}", out: "Salida marcada: {{time}}" },
  figures: {
    today: "Hoy",
    thisShift: "Este turno",
    thisWeek: "Semana",
    started: "Entrada",
    startedOn: "Entrada ({{day}})",
    ended: "Salida",
    endedOn: "Salida ({{day}})",
    noShifts: "Sin turnos",
  },
  summary: { since: "Entrada {{time}} · {{duration}}", ended: "Salida {{time}}" },
  doubleTap: {
    in: {
      title: "Acabas de marcar la salida",
      message_one: "Podrás marcar la entrada en {{count}} segundo.",
      message_other: "Podrás marcar la entrada en {{count}} segundos.",
    },
    out: {
      title: "Acabas de marcar la entrada",
      message_one: "Podrás marcar la salida en {{count}} segundo.",
      message_other: "Podrás marcar la salida en {{count}} segundos.",
    },
  },
  storageFailed: {
    title: "La marcación no se guardó",
    message: "Libera espacio en este teléfono y vuelve a marcar.",
  },
  queueCorrupt:
    "No se pudieron leer algunas marcaciones guardadas en este teléfono. Revisa tus últimos días en Registros.",
  sync: {
    offline: "Sin conexión. Puedes marcar entrada y salida; se sincronizará automáticamente.",
    offlineTap: {
      in: "Sin conexión. Tu entrada ({{time}}) está guardada en este teléfono y se sincronizará sola.",
      out: "Sin conexión. Tu salida ({{time}}) está guardada en este teléfono y se sincronizará sola.",
    },
    offlineTaps_one:
      "Sin conexión. {{count}} marcación está guardada en este teléfono y se sincronizará sola.",
    offlineTaps_other:
      "Sin conexión. {{count}} marcaciones están guardadas en este teléfono y se sincronizarán solas.",
    delayed_one:
      "Aún no se puede conectar con Daymark. Tu marcación está guardada en este teléfono y se sincronizará sola.",
    delayed_other:
      "Aún no se puede conectar con Daymark. {{count}} marcaciones están guardadas en este teléfono y se sincronizarán solas.",
  },
  notRecorded: {
    in: "No se registró tu entrada del {{date}} ({{time}})",
    out: "No se registró tu salida del {{date}} ({{time}})",
  },
  rejectionReasons: {
    ignored: "Se hizo a menos de un minuto de otra marcación.",
    membership_inactive: "Ya no eras miembro de este lugar de trabajo. Avisa a tu administrador.",
    account_locked: "Tu cuenta está bloqueada porque pediste eliminarla.",
    unknown: "Daymark no pudo aceptarla. Pide a tu administrador que agregue ese tiempo.",
  },
  dismiss: "Descartar",
  flaggedShift: {
    openTitle: "¿Olvidaste marcar la salida?",
    openMessage: "Tu turno del {{date}} lleva abierto más de 16 horas.",
    endedTitle: "Un turno necesita corrección",
    endedMessage: "Tu turno del {{date}} se registró con {{duration}}.",
  },
  otherWorkplace: { title: "Sigues trabajando en {{workplace}}", action: "Cambiar" },
  review: "Revisar",
  estimate: {
    title: "{{value}} hasta hoy",
    subtitle: "Estimado de {{month}} · {{duration}}",
    subtitleWithoutRate: "En {{month}} · Sin tarifa",
  },
};
