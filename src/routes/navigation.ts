import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
  StackActions,
} from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { useEffect } from "react";
import { createStore, useStore } from "zustand";

import { useOptionalAccount } from "../services/session/AccountProvider";
import { useSessionState } from "../services/session/SessionProvider";

type ParamList = ReactNavigation.RootParamList;

/** A root-stack screen with its params. */
export type Destination = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? { name: Name; params?: ParamList[Name] }
    : { name: Name; params: ParamList[Name] };
}[keyof ParamList];

interface NavigationRequest {
  destination: Destination;
  workplaceId: string | undefined;
}

export const navigationRef = createNavigationContainerRef<ParamList>();

const requestStore = createStore<NavigationRequest | null>(() => null);

/**
 * Opens `destination` from outside a screen, after switching to `workplaceId` if one is given. The
 * request waits for the signed-in navigator, so it also works during a cold start.
 */
export function openScreen(destination: Destination, workplaceId?: string): void {
  requestStore.setState({ destination, workplaceId }, true);
}

function createNavigationAction({ name, params }: Destination): NavigationAction {
  // `pop` returns to the existing tabs instead of pushing a second copy of them.
  if (name === "Tabs") return CommonActions.navigate(name, params, { pop: true });
  // `navigate` reuses an open screen of the same name, which would keep another record's input.
  const hasSameParams = hashKey([navigationRef.getCurrentRoute()?.params]) === hashKey([params]);
  return hasSameParams ? CommonActions.navigate(name, params) : StackActions.push(name, params);
}

/** Carries out `openScreen` requests. Call it in the parent of the navigation container. */
export function useNavigationRequests(): void {
  const request = useStore(requestStore);
  const account = useOptionalAccount();
  const { selectWorkplace } = useSessionState();

  useEffect(() => {
    if (!request || !account?.user.displayName) return;
    const { destination, workplaceId } = request;

    if (workplaceId === undefined || workplaceId === account.membership?.workplace.id) {
      requestStore.setState(null, true);
      navigationRef.dispatch(createNavigationAction(destination));
    } else if (account.memberships.some(({ workplace }) => workplace.id === workplaceId)) {
      selectWorkplace(workplaceId);
    } else {
      requestStore.setState(null, true);
    }
  }, [request, account, selectWorkplace]);
}
