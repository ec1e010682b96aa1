import { DocumentText, Messages2, Notification, Shop, User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DeletionResponse } from "../../api/generated/types.gen";
import { Footnote, ListRow, MenuRow, RowGroup, SectionTitle } from "../../components";
import { formatDate } from "../../utils";

const ERASED_ITEMS = [
  { name: "account", icon: User },
  { name: "messages", icon: Messages2 },
  { name: "documents", icon: DocumentText },
  { name: "other", icon: Notification },
] as const;

/** What is erased and when, and until when each workplace keeps the work records. */
export function DeletionConsequences({ deletion }: { deletion: DeletionResponse }): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(deletion.erasureDate, "long");
  return (
    <>
      <SectionTitle title={t("privacy.deletion.erasedOn", { date })} />
      <RowGroup>
        {ERASED_ITEMS.map(({ name, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            label={t(`privacy.deletion.erased.${name}`)}
            trailing={null}
          />
        ))}
      </RowGroup>
      {deletion.workplaces.length > 0 && (
        <>
          <SectionTitle title={t("privacy.deletion.kept")} />
          <RowGroup>
            {deletion.workplaces.map(({ workplaceId, name, purgeDate }) => (
              <ListRow
                key={workplaceId}
                icon={Shop}
                tone="info"
                title={name}
                subtitle={t("privacy.deletion.keptUntil", { date: formatDate(purgeDate, "long") })}
              />
            ))}
          </RowGroup>
          <Footnote text={t("privacy.deletion.keptHint")} />
        </>
      )}
    </>
  );
}
