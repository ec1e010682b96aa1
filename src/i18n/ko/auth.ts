export const auth = {
  email: "이메일",
  emailPlaceholder: "you@example.com",
  password: "비밀번호",
  useAnotherAccount: "다른 계정 사용",
  accountLoadFailed: "계정을 불러오지 못했어요",
  signIn: {
    greeting: {
      morning: "좋은 아침이에요",
      afternoon: "좋은 오후예요",
      evening: "좋은 저녁이에요",
    },
    tagline: "출퇴근, 근로계약서, 팀 소통을 한곳에서.",
    submit: "로그인",
    useCode: "이메일 코드로 로그인",
    forgotPassword: "비밀번호를 잊으셨나요?",
    newHere: "처음이신가요?",
    createAccount: "계정 만들기",
    sessionExpired: "로그아웃됐어요. 다시 로그인하면 이 휴대폰에 저장된 내용을 보낼 수 있어요.",
  },
  requestCode: {
    signIn: {
      title: "코드로 로그인",
      message: "이메일로 6자리 코드를 보내 드려요. 비밀번호는 필요 없어요.",
    },
    createAccount: {
      title: "계정 만들기",
      message: "이메일 주소만 있으면 돼요. 본인 확인을 위해 6자리 코드를 보내 드려요.",
    },
    resetPassword: {
      title: "비밀번호 재설정",
      message: "이메일로 6자리 코드를 보내 드려요. 코드를 입력하고 새 비밀번호를 정해 주세요.",
    },
    submit: "이메일로 코드 받기",
    haveCode: "이미 코드가 있어요",
  },
  verifyCode: {
    title: "이메일을 확인해 주세요",
    message: "{{email}} 주소로 보낸 6자리 코드를 입력해 주세요. 10분 동안 유효해요.",
    label: "6자리 코드",
    resend: "새 코드 받기",
    resendIn: "{{seconds}}초 후 새 코드 받기",
    resent: "새 코드를 보냈어요",
    spamHint: "메일이 안 왔다면 스팸함을 확인해 보세요.",
  },
  name: {
    title: "이름을 알려 주세요",
    status: "{{email}} 계정으로 로그인",
    hint: "메시지에서 동료에게 보이고, 근무 기록과 근로계약서에 쓰여요.",
    label: "성명",
  },
  validation: {
    emailRequired: "이메일 주소를 입력해 주세요.",
    emailInvalid: "you@example.com 형식으로 입력해 주세요.",
    passwordRequired: "비밀번호를 입력해 주세요.",
    passwordTooShort: "{{count}}자 이상 입력해 주세요.",
    codeIncomplete: "6자리를 모두 입력해 주세요.",
    nameRequired: "이름을 입력해 주세요.",
  },
  errors: {
    invalid_credentials:
      "이메일 또는 비밀번호가 맞지 않아요. 다시 입력하거나 코드로 로그인해 주세요.",
    invalid_code: "코드가 틀렸거나 만료됐어요. 다시 확인하거나 새 코드를 받아 주세요.",
    wrong_password: "현재 비밀번호가 맞지 않아요.",
    reauthentication_required: "시간이 지나 본인 확인이 다시 필요해요.",
    account_locked: "삭제를 요청해서 계정이 잠겨 있어요.",
  },
};
