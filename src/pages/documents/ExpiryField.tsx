import { Calendar } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components";
import { useDevice } from "../../device";
import { addDays, formatDate } from "../../utils";

interface ExpiryFieldProps {
  value: string | null;
  onChange: (value: string | null) => void;
  today: string;
  /** With `renewalDays`, gives the expiry that the server derives when `value` is null. */
  uploadDate: string;
  renewalDays: number | null;
  disabled?: boolean;
}

/** The range of the server's `CalendarDate` type. */
const MINIMUM_DATE = "2000-01-01";
const MAXIMUM_DATE = "2099-12-31";

export function ExpiryField({
  value,
  onChange,
  today,
  uploadDate,
  renewalDays,
  disabled,
}: ExpiryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const derivedDate = renewalDays === null ? null : addDays(uploadDate, renewalDays);
  const label = t("documents.expiry.label");

  function getHint(): string {
    if (value && value < today) return t("documents.expiry.pastHint");
    if (value || !derivedDate) return t("documents.expiry.hint");
    return t("documents.expiry.derivedHint", { date: formatDate(derivedDate) });
  }

  return (
    <>
      <SelectField
        icon={Calendar}
        label={label}
        value={value && formatDate(value)}
        placeholder={t(`documents.expiry.${derivedDate ? "derivedPlaceholder" : "none"}`)}
        hint={getHint()}
        disabled={disabled}
        onPress={() => setIsPickerVisible(true)}
        onClear={disabled ? undefined : () => onChange(null)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        title={label}
        value={value ?? derivedDate ?? today}
        minimumDate={MINIMUM_DATE}
        maximumDate={MAXIMUM_DATE}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          onChange(date);
        }}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
