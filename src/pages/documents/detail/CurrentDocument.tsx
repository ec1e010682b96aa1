import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DocumentResponse, RequirementStatus } from "../../../api/generated/types.gen";
import { Footnote, KeyValueRow, RowGroup } from "../../../components";
import { formatDate } from "../../../utils";
import { PageCard, PageGrid, PageViewer } from "../PageGrid";

interface CurrentDocumentProps {
  document: DocumentResponse;
  status: RequirementStatus;
}

export function CurrentDocument({ document, status }: CurrentDocumentProps): ReactNode {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { pageKeys, uploadedAt, expiresAt, isExpiryDerived } = document;
  return (
    <>
      <PageGrid>
        {pageKeys.map((key, index) => (
          <PageCard
            key={key}
            photo={key}
            index={index}
            isFullWidth={pageKeys.length === 1}
            onPress={() => setViewedIndex(index)}
          />
        ))}
      </PageGrid>
      <RowGroup>
        <KeyValueRow label={t("documents.detail.status")} value={t(`documents.status.${status}`)} />
        <KeyValueRow label={t("documents.detail.uploaded")} value={formatDate(uploadedAt)} />
        <KeyValueRow
          label={t("documents.detail.expires")}
          value={expiresAt ? formatDate(expiresAt) : t("documents.expiry.none")}
        />
      </RowGroup>
      {isExpiryDerived && <Footnote text={t("documents.detail.derivedExpiry")} />}
      <PageViewer
        photos={pageKeys}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </>
  );
}
