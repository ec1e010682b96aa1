import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listFoodOptionsOptions } from "../../api/generated/@tanstack/react-query.gen";
import { Header, QueryState, Screen, SectionTitle } from "../../components";
import { OptionsCard } from "./OptionsCard";
import { ResultCard, ResultCardSkeleton } from "./ResultCard";
import { Suggestions } from "./Suggestions";
import { useShuffle } from "./useShuffle";

export function PickerScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(listFoodOptionsOptions());
  const shuffle = useShuffle(query.data?.items ?? []);
  const status = query.data && t("picker.optionCount", { count: query.data.items.length });

  return (
    <Screen header={<Header title={t("picker.title")} status={status} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ResultCardSkeleton />}>
        {({ items: options }) => (
          <>
            <ResultCard shuffle={shuffle} hasOptions={options.length > 0} />
            <SectionTitle title={t("picker.options")} />
            <OptionsCard options={options} highlightedId={shuffle.visibleOption?.id} />
            <Suggestions options={options} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
