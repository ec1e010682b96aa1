import type { Icon } from "iconsax-react-nativejs";
import { useRef, type ReactNode } from "react";
import { Platform } from "react-native";

import { MenuRow } from "./MenuRow";
import { DividedRows } from "./RowGroup";
import type { Action } from "./SectionTitle";
import { Sheet, type SheetProps } from "./Sheet";

export interface SheetAction extends Action {
  icon?: Icon;
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, "footer" | "fullHeight" | "onDismiss"> {
  actions: SheetAction[];
}

/** A menu of actions. It closes itself first, so an action can open the camera or another sheet. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  const pendingAction = useRef<(() => void) | null>(null);

  function selectAction(onPress: () => void): void {
    sheetProps.onClose();
    // iOS refuses to present a modal while another one is being dismissed.
    if (Platform.OS === "ios") pendingAction.current = onPress;
    else onPress();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismiss={runPendingAction}>
      {children}
      <DividedRows>
        {actions.map(({ onPress, ...action }) => (
          <MenuRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => selectAction(onPress)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
