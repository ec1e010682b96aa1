import { useNavigation } from "@react-navigation/native";
import { Messages2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useUnreadMessageCount } from "./useUnreadMessageCount";

export function MessagesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  return (
    <Tile
      icon={Messages2}
      title={t("navigation.Messages")}
      status={count > 0 ? t("chat.unread", { count }) : t("chat.allRead")}
      badgeCount={count}
      onPress={() => navigation.navigate("Tabs", { screen: "Messages" }, { pop: true })}
    />
  );
}
