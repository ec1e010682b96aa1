export const files = {
  own: "내 문서함",
  status: { action_other: "확인할 항목이 {{count}}개 있어요", none: "확인할 항목이 없어요" },
  sections: { documents: "서류", contracts: "근로계약서" },
  formerMember: "더 이상 {{workplace}}에서 근무하지 않아요. 내 문서는 계속 볼 수 있어요.",
};
