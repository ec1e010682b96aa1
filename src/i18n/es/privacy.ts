export const privacy = {
  download: {
    title: "Descargar mis datos",
    status: "Un ZIP con todos tus trabajos",
    contents: "Qué contiene",
    records: {
      title: "Registros laborales",
      message: "Turnos, correcciones, tarifas y totales mensuales",
    },
    contracts: { title: "Contratos", message: "Todas las versiones, con los PDF firmados" },
    documents: { title: "Documentos", message: "Las fotos que entregaste" },
    messages: { title: "Mensajes", message: "Los textos y fotos que enviaste" },
    account: { title: "Cuenta", message: "Perfil, opciones de comida y consultas a soporte" },
    hint: "El archivo incluye fotos de tus documentos; guárdalo en un lugar privado.",
    action: "Descargar",
    preparing: "Preparando tu archivo. Con muchas fotos puede tardar un minuto.",
    failed:
      "No pudimos descargar tus datos. Revisa tu conexión e inténtalo de nuevo. Puedes descargarlos hasta 5 veces por hora.",
    fileName: "Datos de Daymark.zip",
  },
  deletion: {
    title: "Eliminar mis datos",
    status: "Tienes 14 días para arrepentirte",
    requestedTitle: "Eliminación de datos",
    requestedStatus: "Solicitada",
    lock: {
      title: "Tu cuenta se bloquea de inmediato",
      message:
        "No podrás registrar trabajo ni enviar mensajes. Sí podrás entrar, leer, descargar tus datos, escribir a soporte o cancelar.",
    },
    erasedOn: "Se borra el {{date}}",
    erased: {
      account: "Tu acceso, correo y dispositivos",
      messages: "Tus mensajes y sus fotos",
      documents: "Tus documentos y sus fotos",
      other: "Notificaciones, opciones de comida y consultas a soporte",
    },
    kept: "Lo que conservan tus empleadores",
    keptUntil: "Hasta el {{date}}",
    keptHint:
      "Los empleadores deben conservar los registros laborales: tu nombre, turnos, correcciones, tarifas, contratos y su historial. En esa fecha también se eliminan.",
    downloadFirst: "Descargar mis datos antes",
    action: "Eliminar mi cuenta",
    confirmTitle: "¿Eliminar tu cuenta?",
    confirmMessage:
      "Se bloquea ahora y se borra el {{date}}. Puedes cancelar hasta entonces. Después no se puede deshacer.",
    confirm: "Solicitar eliminación",
    keep: "Conservar mi cuenta",
    requested: "Eliminación solicitada",
  },
  blockers: {
    title: "Primero haz esto",
    hint: "Completa los pasos de “Primero haz esto” para continuar.",
    openShift: "Marca tu salida",
    openShiftMessage: "En {{workplace}}, turno abierto desde el {{date}}",
    handover: "Nombra a otro administrador",
    handoverMessage: "Solo tú administras {{workplace}}",
    handoverWhileLocked:
      "Solo tú administras {{workplace}}. Sin otro administrador, se cerrará para todos cuando se borre tu cuenta.",
    tapsMessage: "Conéctate y espera a que se envíen",
    messagesMessage: "Envíalos o elimínalos",
  },
  locked: {
    pill: "Bloqueada",
    title: "Tu cuenta está bloqueada",
    message: "Pediste eliminar tus datos, así que no puedes registrar trabajo ni enviar mensajes.",
    messageWithDate:
      "Se borrará el {{date}}. Hasta entonces no puedes registrar trabajo ni enviar mensajes.",
    details: "Ver qué se borra",
    cancel: "Cancelar eliminación",
    cancelled: "Eliminación cancelada",
    cancelledMessage: "Tu cuenta funciona como antes.",
    cancelFailed: "No se pudo cancelar la eliminación",
  },
  exports: {
    title: "Cuentas eliminadas",
    status: "Registros que debes conservar",
    dates: "Eliminada el {{erasureDate}}\nSe conserva hasta el {{purgeDate}}",
    download: "Descargar los registros de {{name}}",
    preparing: "Preparando",
    hint: "Cada ZIP contiene los turnos, correcciones, tarifas y contratos de esa persona. En la fecha indicada, el archivo y los registros se eliminan para siempre.",
    empty: {
      title: "Sin cuentas eliminadas",
      message:
        "Cuando un miembro elimine su cuenta, podrás descargar aquí sus registros laborales.",
    },
    failed: "No se pudieron descargar los registros",
    failedMessage: "Revisa tu conexión e inténtalo de nuevo.",
    fileName: "Registros laborales de {{name}}.zip",
  },
  errors: {
    deletion_blocked:
      "Tienes un turno abierto, o un lugar de trabajo necesita antes otro administrador.",
  },
};
