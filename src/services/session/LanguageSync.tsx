import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import {
  getMeOptions,
  getMeQueryKey,
  updateMeMutation,
} from "../../api/generated/@tanstack/react-query.gen";
import { useLanguage } from "../../i18n/LanguageProvider";

/** The OpenAPI tags of the responses that hold text which the server has translated. */
const TRANSLATED_TAGS = ["notifications", "workplaces"];

/** Stores the app's language on the account, for its pushes, emails, inbox and exports. */
export function LanguageSync(): ReactNode {
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { data: me, dataUpdatedAt } = useQuery(getMeOptions());
  const { mutate } = useMutation({
    ...updateMeMutation(),
    // A scope runs its mutations one at a time, so the last choice is stored last.
    scope: { id: "language" },
    meta: { invalidateTags: TRANSLATED_TAGS },
    onSuccess: (updatedMe) => queryClient.setQueryData(getMeQueryKey(), updatedMe),
  });

  // Each fetch of the account, such as the one after a reconnect, retries a failed update.
  const isStored = me?.user.language === language;
  useEffect(() => {
    if (!isStored) mutate({ body: { language } });
  }, [isStored, language, dataUpdatedAt, mutate]);

  return null;
}
