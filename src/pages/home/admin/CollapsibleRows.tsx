import { Children, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup, TextLink } from "../../../components";

/** A `RowGroup` that shows its first `limit` rows until it is expanded. */
export function CollapsibleRows({
  limit,
  children,
}: PropsWithChildren<{ limit: number }>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The link would take the space of a single hidden row.
  const isCollapsible = rows.length > limit + 1;
  return (
    <RowGroup>
      {isCollapsible && !isExpanded ? rows.slice(0, limit) : rows}
      {isCollapsible && (
        <TextLink
          aria-expanded={isExpanded}
          label={
            isExpanded ? t("team.home.showFewer") : t("team.home.showAll", { count: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
