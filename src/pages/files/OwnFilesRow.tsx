import { useNavigation } from "@react-navigation/native";
import { Folder2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components";
import { useFilesBadgeCount } from "./useFilesBadgeCount";

/** Opens an admin's own files, since admins have no Files tab. */
export function OwnFilesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFilesBadgeCount();
  return (
    <MenuRow
      icon={Folder2}
      label={t("files.own")}
      description={count > 0 ? t("files.status.action", { count }) : undefined}
      onPress={() => navigation.navigate("OwnFiles")}
    />
  );
}
