import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import type { PropsWithChildren, ReactNode } from "react";

import { SocketProvider } from "../api/SocketProvider";
import { AccountLoadingScreen } from "../pages/auth/AccountLoadingScreen";
import { ReminderScheduler } from "../pages/corrections/reminder/ReminderScheduler";
import { LocalDataCleaner } from "../pages/privacy/LocalDataCleaner";
import { ChatProvider } from "./chat/ChatProvider";
import { NotificationsProvider } from "./notifications/NotificationsProvider";
import { AccountProvider } from "./session/AccountProvider";
import { LanguageSync } from "./session/LanguageSync";
import { useSession } from "./session/SessionProvider";
import { TapQueueProvider } from "./taps/TapQueueProvider";

/** State that lives as long as one session, across workplace switches. */
export function SignedInProviders({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, token, queryClient, persistOptions } = useSession();

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SocketProvider apiUrl={apiUrl} token={token}>
        <AccountProvider renderFallback={(query) => <AccountLoadingScreen query={query} />}>
          <LanguageSync />
          <TapQueueProvider>
            <ReminderScheduler />
            <LocalDataCleaner />
            <ChatProvider>
              <NotificationsProvider>{children}</NotificationsProvider>
            </ChatProvider>
          </TapQueueProvider>
        </AccountProvider>
      </SocketProvider>
    </PersistQueryClientProvider>
  );
}
