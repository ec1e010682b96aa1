import { focusManager } from "@tanstack/react-query";

import type { NotificationResponse } from "../../api/generated/types.gen";
import { showToast } from "../../components";
import { getAppearance } from "./appearance";
import { usePreferencesQuery } from "./preferences";
import { useOpenNotification } from "./useOpenNotification";

export type BannerContent = Pick<NotificationResponse, "category" | "title" | "body" | "target">;

/** Returns a function that shows a tappable banner, unless the user turned its category off. */
export function useNotificationBanner(): (content: BannerContent) => void {
  const preferences = usePreferencesQuery().data;
  const openNotification = useOpenNotification();

  return ({ category, title, body, target }) => {
    // In the background the system shows the push instead.
    if (preferences?.[category] === false || !focusManager.isFocused()) return;
    showToast({
      type: "info",
      icon: getAppearance(category, target.type).icon,
      title,
      message: body,
      onPress: () => openNotification(target),
    });
  };
}
