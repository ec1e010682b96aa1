export const support = {
  title: "고객센터",
  status: "답변이 오면 알려 드려요",
  write: "문의하기",
  empty: {
    title: "무엇을 도와드릴까요?",
    message: "계정 문의나 오류 신고를 남겨 주세요. 근무 시간이 틀렸다면 정정을 요청해 주세요.",
  },
  categories: { bug: "오류", account: "내 계정", other: "기타" },
  statuses: { open: "답변 대기", answered: "답변 완료" },
  answeredOn: "Daymark 고객센터 · {{date}}",
  form: {
    status: "관리자는 볼 수 없어요",
    category: "어떤 문의인가요?",
    body: "문의 내용",
    placeholders: {
      bug: "어떤 일이 있었고, 원래는 어떻게 돼야 했나요?",
      account: "어떤 도움이 필요한가요?",
      other: "하고 싶은 말을 적어 주세요.",
    },
    bodyRequired: "문의 내용을 적어 주세요.",
    send: "보내기",
    sent: "문의를 보냈어요",
  },
};
