import { Shop } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, EmptyState, SectionTitle } from "../../components";
import { useAccount } from "../../services/session/AccountProvider";
import { AddWorkplaceRows, MembershipRows } from "./WorkplaceRows";

export function WorkplaceList(): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useAccount();

  return (
    <>
      {memberships.length > 0 ? (
        <MembershipRows />
      ) : (
        <Card>
          <EmptyState
            icon={Shop}
            title={t("workplaces.picker.emptyTitle")}
            message={t("workplaces.picker.emptyMessage")}
          />
        </Card>
      )}
      <SectionTitle title={t("workplaces.picker.add")} />
      <AddWorkplaceRows />
    </>
  );
}
