import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
  createFoodOptionMutation,
  deleteFoodOptionMutation,
  listFoodOptionsOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import type { FoodOptionResponse } from "../../api/generated/types.gen";
import { showErrorToast } from "../../components";

interface FoodOptionActions {
  /** Rejects with an ApiError, for the caller to show. */
  addOption: (label: string) => Promise<unknown>;
  removeOption: (optionId: string) => void;
}

export function useFoodOptionActions(): FoodOptionActions {
  const queryClient = useQueryClient();

  function updateOptions(update: (options: FoodOptionResponse[]) => FoodOptionResponse[]): void {
    queryClient.setQueryData(
      listFoodOptionsOptions().queryKey,
      (page) => page && { ...page, items: update(page.items) },
    );
  }

  const creation = useMutation({
    ...createFoodOptionMutation(),
    onSuccess: (option) =>
      updateOptions((options) => [...options.filter(({ id }) => id !== option.id), option]),
  });
  const deletion = useMutation({
    ...deleteFoodOptionMutation(),
    onSuccess: (_, { path }) =>
      updateOptions((options) => options.filter(({ id }) => id !== path.optionId)),
    onError: showErrorToast,
  });

  return {
    addOption: (label) => creation.mutateAsync({ body: { label } }),
    removeOption: (optionId) => deletion.mutate({ path: { optionId } }),
  };
}
