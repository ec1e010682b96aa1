import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

export interface ConfirmSheetProps extends Omit<SheetProps, "footer" | "fullHeight"> {
  confirmLabel: string;
  /** The sheet stays open until the caller hides it, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  destructive,
  busy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="neutral"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
