import { useQueries, useQueryClient } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { getAttendanceStatusOptions } from "../../api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "../../api/queryClient";
import { showToast } from "../../components";
import { useAccount } from "../session/AccountProvider";
import { useSession } from "../session/SessionProvider";
import { useUserStore } from "../storage/UserStoreProvider";
import { getNotRecordedText } from "./notRecordedText";
import { type Tap, TAP_QUEUE_STORE } from "./tapQueue";
import { startTapSender } from "./tapSender";

function showNotRecordedToast({ type, time }: Tap): void {
  showToast({
    type: "error",
    title: getNotRecordedText(type, time.timestamp),
  });
}

/** Sends the signed-in user's queued taps, whichever screen or workplace is open. */
export function TapQueueProvider({ children }: PropsWithChildren): ReactNode {
  const { token } = useSession();
  const { memberships } = useAccount();
  const store = useUserStore(TAP_QUEUE_STORE);
  const queryClient = useQueryClient();

  // Keeps every workplace's status cached, so that its clock works after switching offline.
  useQueries({
    queries: memberships
      .filter(({ active }) => active)
      .map(({ workplaceId }) => ({
        ...getAttendanceStatusOptions({ query: { workplaceId } }),
        notifyOnChangeProps: [],
      })),
  });

  useEffect(
    () =>
      startTapSender({
        store,
        token,
        refreshState: () => invalidateTags(queryClient, ["attendance"]),
        onNotRecorded: showNotRecordedToast,
      }),
    [store, token, queryClient],
  );

  return children;
}
