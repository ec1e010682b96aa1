export const home = {
  greeting: "{{name}}님, 반가워요",
  off: "근무 중 아님",
  working: "근무 중",
  pendingSync: "동기화 대기",
  needsCorrection: "정정 필요",
  button: { in: "출근하기", out: "퇴근하기" },
  tapSaved: { in: "{{time}}에 출근했어요", out: "{{time}}에 퇴근했어요" },
  figures: {
    today: "오늘",
    thisShift: "이번 근무",
    thisWeek: "이번 주",
    started: "출근",
    startedOn: "출근 ({{day}})",
    ended: "퇴근",
    endedOn: "퇴근 ({{day}})",
    noShifts: "근무 없음",
  },
  summary: { since: "{{time}} 출근 · {{duration}}", ended: "{{time}} 퇴근" },
  doubleTap: {
    in: { title: "방금 퇴근했어요", message_other: "{{count}}초 후에 다시 출근할 수 있어요." },
    out: { title: "방금 출근했어요", message_other: "{{count}}초 후에 퇴근할 수 있어요." },
  },
  storageFailed: {
    title: "출퇴근이 저장되지 않았어요",
    message: "휴대폰 저장 공간을 확보하고 다시 눌러 주세요.",
  },
  queueCorrupt:
    "이 휴대폰에 저장된 출퇴근 일부를 읽지 못했어요. 근무 기록에서 최근 날짜를 확인해 주세요.",
  sync: {
    offline: "오프라인이에요. 출퇴근은 그대로 할 수 있고, 자동으로 동기화돼요.",
    offlineTap: {
      in: "오프라인이에요. {{time}} 출근은 이 휴대폰에 저장됐고 자동으로 동기화돼요.",
      out: "오프라인이에요. {{time}} 퇴근은 이 휴대폰에 저장됐고 자동으로 동기화돼요.",
    },
    offlineTaps_other:
      "오프라인이에요. 출퇴근 {{count}}건이 이 휴대폰에 저장됐고 자동으로 동기화돼요.",
    delayed_other:
      "아직 Daymark에 연결되지 않아요. 출퇴근 {{count}}건이 이 휴대폰에 저장됐고 자동으로 동기화돼요.",
  },
  notRecorded: {
    in: "{{date}} {{time}} 출근이 기록되지 않았어요",
    out: "{{date}} {{time}} 퇴근이 기록되지 않았어요",
  },
  rejectionReasons: {
    ignored: "다른 출퇴근과 1분 이내에 눌렸어요.",
    membership_inactive: "이 근무지의 구성원이 아닌 상태였어요. 관리자에게 알려 주세요.",
    account_locked: "삭제를 요청해서 계정이 잠겨 있어요.",
    unknown: "Daymark가 처리하지 못했어요. 관리자에게 시간 추가를 요청해 주세요.",
  },
  dismiss: "닫기",
  flaggedShift: {
    openTitle: "퇴근을 잊으셨나요?",
    openMessage: "{{date}} 근무가 16시간 넘게 이어지고 있어요.",
    endedTitle: "정정이 필요한 근무가 있어요",
    endedMessage: "{{date}} 근무가 {{duration}}으로 기록됐어요.",
  },
  otherWorkplace: { title: "{{workplace}}에서 아직 근무 중이에요", action: "전환" },
  review: "확인하기",
  estimate: {
    title: "지금까지 {{value}}",
    subtitle: "{{month}} 예상 급여 · {{duration}}",
    subtitleWithoutRate: "{{month}} · 시급 미설정",
  },
};
