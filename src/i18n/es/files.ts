export const files = {
  own: "Tus archivos",
  status: {
    action_one: "Tienes {{count}} pendiente",
    action_other: "Tienes {{count}} pendientes",
    none: "Nada pendiente",
  },
  sections: { documents: "Documentos", contracts: "Contratos" },
  formerMember: "Ya no trabajas en {{workplace}}. Aún puedes ver tus archivos.",
};
