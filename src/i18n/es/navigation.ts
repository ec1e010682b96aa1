export const navigation = {
  Home: "Inicio",
  Records: "Registros",
  Messages: "Mensajes",
  Files: "Archivos",
  Workers: "Equipo",
  Payroll: "Nómina",
  Settings: "Ajustes",
};
