import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
  updateNotificationPreferenceMutation,
} from "../../api/generated/@tanstack/react-query.gen";
import type { NotificationPreferences, PreferenceUpdate } from "../../api/generated/types.gen";
import { showErrorToast } from "../../components";

const MUTATION_KEY = ["updateNotificationPreference"];

export function usePreferencesQuery(): UseQueryResult<NotificationPreferences, unknown> {
  return useQuery(getNotificationPreferencesOptions());
}

interface PreferenceEditor {
  /** The values that are being saved, which the switches show meanwhile. */
  pendingValues: Partial<NotificationPreferences>;
  updatePreference: (update: PreferenceUpdate) => void;
}

export function usePreferenceEditor(): PreferenceEditor {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    ...updateNotificationPreferenceMutation(),
    mutationKey: MUTATION_KEY,
    // Sends the changes one at a time, so that the last one wins.
    scope: { id: "notificationPreferences" },
    onSuccess: (preferences) =>
      queryClient.setQueryData(getNotificationPreferencesQueryKey(), preferences),
    onError: showErrorToast,
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: ({ state }) => (state.variables as { body: PreferenceUpdate }).body,
  });

  return {
    pendingValues: Object.fromEntries(
      pendingUpdates.map(({ category, isEnabled }) => [category, isEnabled]),
    ),
    updatePreference: (body) => mutate({ body }),
  };
}
