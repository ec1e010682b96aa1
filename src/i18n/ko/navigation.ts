export const navigation = {
  Home: "홈",
  Records: "근무 기록",
  Messages: "메시지",
  Files: "문서함",
  Workers: "직원",
  Payroll: "급여",
  Settings: "설정",
};
