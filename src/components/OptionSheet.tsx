import { SearchNormal1, TickCircle, type Icon } from "iconsax-react-nativejs";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useTheme } from "../theme";
import { matchesSearch } from "../utils/text";
import { Divider } from "./Card";
import { EmptyState } from "./EmptyState";
import { playHaptic } from "./haptics";
import { MenuRow } from "./MenuRow";
import { DividedRows, RowGroupContext } from "./RowGroup";
import { SearchField } from "./SearchField";
import { Sheet, type SheetProps } from "./Sheet";

export interface Option<Value extends string | number> {
  value: Value;
  label: string;
  description?: string;
  icon?: Icon;
}

interface OptionRowProps extends Omit<Option<string>, "value"> {
  selected: boolean;
  onPress: () => void;
}

/** One choice of several, with a check mark when it is selected. */
export function OptionRow({ selected, onPress, ...labelProps }: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MenuRow
      {...labelProps}
      role="radio"
      aria-checked={selected}
      trailing={selected ? <TickCircle size={22} variant="Bold" color={colors.primary} /> : null}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
    />
  );
}

interface OptionSheetProps<Value extends string | number> extends Omit<
  SheetProps,
  "children" | "fullHeight"
> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** The sheet closes itself after this call. */
  onSelect: (value: Value) => void;
  /** Adds a search over labels and descriptions, and virtualizes the list. */
  searchable?: boolean;
}

export function OptionSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onSelect,
  searchable = false,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function renderOption({ value, label, description, icon }: Option<Value>): ReactElement {
    return (
      <OptionRow
        key={value}
        label={label}
        description={description}
        icon={icon}
        selected={value === selectedValue}
        onPress={() => {
          onSelect(value);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} fullHeight={searchable}>
      {searchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <DividedRows>{options.map(renderOption)}</DividedRows>
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value extends string | number> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value extends string | number>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = options.filter(({ label, description = "" }) =>
    matchesSearch(`${label} ${description}`, query),
  );
  return (
    <RowGroupContext value>
      <SearchField variant="input" value={query} onChangeText={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchNormal1}
            tone="neutral"
            title={t("common.noMatches.title")}
            message={t("common.noMatches.message")}
          />
        }
      />
    </RowGroupContext>
  );
}
