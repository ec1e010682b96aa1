export const support = {
  title: "Soporte",
  status: "Te avisaremos al responder",
  write: "Escribir a soporte",
  empty: {
    title: "¿Cómo podemos ayudarte?",
    message:
      "Pregunta por tu cuenta o informa de un problema. Si tus horas están mal, pide una corrección.",
  },
  categories: { bug: "Un problema", account: "Mi cuenta", other: "Otro" },
  statuses: { open: "En espera", answered: "Respondida" },
  answeredOn: "Soporte de Daymark · {{date}}",
  form: {
    status: "Tus administradores no lo ven",
    category: "¿De qué se trata?",
    body: "Tu mensaje",
    placeholders: {
      bug: "¿Qué pasó y qué esperabas?",
      account: "¿Con qué necesitas ayuda?",
      other: "¿Qué quieres contarnos?",
    },
    bodyRequired: "Escribe unas palabras para que podamos ayudarte.",
    send: "Enviar",
    sent: "Enviado a soporte",
  },
};
