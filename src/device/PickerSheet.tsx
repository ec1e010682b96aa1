import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet } from "../components";
import type { DateTimePickerProps } from "./interfaces/dateTimePicker";

export interface PickerControlProps {
  selection: string;
  onSelect: (selection: string) => void;
}

interface PickerSheetProps extends DateTimePickerProps {
  renderControl: (props: PickerControlProps) => ReactNode;
}

function PickerContent({ value, onConfirm, renderControl }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <>
      {renderControl({ selection, onSelect: setSelection })}
      <Button label={t("common.done")} onPress={() => onConfirm(selection)} />
    </>
  );
}

/** Holds an inline date or time control. Its selection is discarded unless Done is pressed. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  return (
    <Sheet visible={props.isVisible} title={props.title} onClose={props.onDismiss}>
      <PickerContent {...props} />
    </Sheet>
  );
}
