export type DateTimePickerMode = "date" | "time";

/**
 * A modal picker of wall-clock values: `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 * The phone's time zone never affects them. The caller hides it after either callback.
 */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: DateTimePickerMode;
  title: string;
  /** The selection when the picker opens. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
