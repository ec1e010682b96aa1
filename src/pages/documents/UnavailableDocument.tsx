import { Archive } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryState, SkeletonCards, type QueryLike } from "../../components";

interface UnavailableDocumentProps {
  query: QueryLike<unknown>;
}

/** The body of a screen whose type is not in `query`: loading, failed, or archived meanwhile. */
export function UnavailableDocument({ query }: UnavailableDocumentProps): ReactNode {
  const { t } = useTranslation();
  const skeleton = <SkeletonCards heights={[160, 104, 104]} />;
  return (
    <QueryState query={query} skeleton={skeleton}>
      {() =>
        query.fetchStatus === "fetching" ? (
          skeleton
        ) : (
          <EmptyState
            icon={Archive}
            tone="neutral"
            title={t("documents.unavailable.title")}
            message={t("documents.unavailable.message")}
          />
        )
      }
    </QueryState>
  );
}
