import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { requestCode } from "../../api/generated/sdk.gen";
import { showErrorToast, showToast, TextLink } from "../../components";

const RESEND_COOLDOWN_SECONDS = 30;

/** Counts down by the clock, because timers stop while the user is in their mail app. */
function useCountdown(durationSeconds: number): [number, () => void] {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return [remainingSeconds, () => setStartedAt(Date.now())];
}

interface Props {
  email: string;
  onResent: () => void;
}

export function ResendCodeLink({ email, onResent }: Props): ReactNode {
  const { t } = useTranslation();
  const [seconds, restartCountdown] = useCountdown(RESEND_COOLDOWN_SECONDS);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestCode({ body: { email } });
      restartCountdown();
      onResent();
      showToast({ title: t("auth.verifyCode.resent") });
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return (
    <TextLink
      label={seconds > 0 ? t("auth.verifyCode.resendIn", { seconds }) : t("auth.verifyCode.resend")}
      disabled={seconds > 0 || isSending}
      onPress={() => void resendCode()}
    />
  );
}
