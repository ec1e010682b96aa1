import { Linking } from "react-native";

import { showToast } from "../../../components";
import { i18n } from "../../../i18n";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ type: "error", title: i18n.t("chat.linkFailed") }));
}
