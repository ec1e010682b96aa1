import { Children, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup, TextLink } from "../../../components";

/** The rows are not virtualized, so a large team's are mounted in batches. */
const BATCH_SIZE = 30;

/** A `RowGroup` that shows its first `limit` rows until it is expanded. */
export function CollapsibleRows({
  limit,
  children,
}: PropsWithChildren<{ limit: number }>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(limit);
  const rows = Children.toArray(children);
  // The link would take the space of a single hidden row.
  if (rows.length <= limit + 1) return <RowGroup>{rows}</RowGroup>;

  const isExpanded = visibleCount >= rows.length;
  const nextCount = visibleCount + BATCH_SIZE;
  const expandLabel =
    nextCount >= rows.length
      ? t("team.home.showAll", { count: rows.length })
      : t("team.home.showMore");
  return (
    <RowGroup>
      {rows.slice(0, visibleCount)}
      <TextLink
        aria-expanded={isExpanded}
        label={isExpanded ? t("team.home.showFewer") : expandLabel}
        onPress={() => setVisibleCount(isExpanded ? limit : nextCount)}
      />
    </RowGroup>
  );
}
