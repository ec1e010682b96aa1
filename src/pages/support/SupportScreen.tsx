import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { Edit2, MessageQuestion } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listInquiriesInfiniteOptions } from "../../api/generated/@tanstack/react-query.gen";
import { Button, EmptyState, Header, ListScreen, SkeletonCards } from "../../components";
import { InquiryCard } from "./InquiryCard";

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    ...listInquiriesInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  return (
    <ListScreen
      header={<Header title={t("support.title")} status={t("support.status")} />}
      query={query}
      items={query.data}
      getKey={(inquiry) => inquiry.id}
      renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
      skeleton={<SkeletonCards heights={[200, 120]} />}
      empty={
        <EmptyState
          icon={MessageQuestion}
          title={t("support.empty.title")}
          message={t("support.empty.message")}
        />
      }
      footer={
        <Button
          icon={Edit2}
          label={t("support.write")}
          onPress={() => navigation.navigate("InquiryForm")}
        />
      }
    />
  );
}
