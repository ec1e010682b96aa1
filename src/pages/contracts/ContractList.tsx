import { DocumentText } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ListScreen } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { ContractRow } from "./ContractRow";
import { useContractsQuery } from "./queries";
import { sortByVersion } from "./status";

/** A whole screen with the user's own contracts, under the `header` of the Files tab. */
export function ContractList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useContractsQuery({ membershipId: useMembership().id });
  // The server also gives an admin the drafts of their own contract.
  const sentContracts = query.data?.filter(({ status }) => status !== "draft");

  return (
    <ListScreen
      header={header}
      query={query}
      items={sentContracts && sortByVersion(sentContracts)}
      getKey={({ id }) => id}
      renderItem={(contract) => <ContractRow contract={contract} />}
      empty={
        <EmptyState
          icon={DocumentText}
          title={t("contracts.list.empty.own.title")}
          message={t("contracts.list.empty.own.message")}
        />
      }
    />
  );
}
