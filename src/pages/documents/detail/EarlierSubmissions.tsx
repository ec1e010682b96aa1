import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import { Clock } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listDocumentsInfiniteOptions } from "../../../api/generated/@tanstack/react-query.gen";
import type { DocumentResponse, ListDocumentsResponse } from "../../../api/generated/types.gen";
import { Banner, Button, ListRow, RowGroup, SectionTitle } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { formatDate } from "../../../utils";
import { PageViewer } from "../PageGrid";

function listItems({ pages }: InfiniteData<ListDocumentsResponse>): DocumentResponse[] {
  return pages.flatMap((page) => page.items);
}

function SubmissionRow({ document }: { document: DocumentResponse }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { pageKeys, uploadedAt, expiresAt } = document;
  const count = pageKeys.length;
  return (
    <>
      <ListRow
        icon={Clock}
        tone="neutral"
        title={t("documents.detail.historyItem", { date: formatDate(uploadedAt) })}
        subtitle={
          expiresAt
            ? t("documents.detail.historySummary", { count, date: formatDate(expiresAt) })
            : t("documents.summary.noExpiryWithPages", { count })
        }
        onPress={() => setIsOpen(true)}
      />
      <PageViewer
        photos={pageKeys}
        initialIndex={isOpen ? 0 : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function EarlierSubmissions({
  currentDocument: { id, membershipId, typeId },
}: {
  currentDocument: DocumentResponse;
}): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = useMembership();
  const query = useInfiniteQuery({
    ...listDocumentsInfiniteOptions({ query: { workplaceId, membershipId, typeId } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  });
  const documents = query.data?.filter((document) => document.id !== id);

  if (!documents && query.isError) {
    const action = { label: t("common.retry"), onPress: () => void query.refetch() };
    return <Banner tone="neutral" message={t("documents.detail.historyFailed")} action={action} />;
  }
  if (!documents?.length) return null;
  return (
    <>
      <SectionTitle title={t("documents.detail.history")} />
      <RowGroup>
        {documents.map((document) => (
          <SubmissionRow key={document.id} document={document} />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          variant="neutral"
          label={t(query.isFetchNextPageError ? "common.retry" : "documents.detail.showMore")}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
