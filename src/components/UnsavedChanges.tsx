import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

export interface UnsavedChangesGuard {
  isAsking: boolean;
  keepEditing: () => void;
  discardChanges: () => void;
  /** Call it after a successful save and before navigating away, so that nothing is asked. */
  allowLeaving: () => void;
}

/** Asks before the screen is left while `hasUnsavedChanges`. Render `UnsavedChangesSheet` with it. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}

export function UnsavedChangesSheet({ guard }: { guard: UnsavedChangesGuard }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={guard.isAsking}
      destructive
      title={t("common.unsavedChanges.title")}
      message={t("common.unsavedChanges.message")}
      confirmLabel={t("common.unsavedChanges.discard")}
      cancelLabel={t("common.unsavedChanges.keepEditing")}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
