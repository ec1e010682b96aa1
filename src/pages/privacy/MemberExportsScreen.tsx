import { useMutation, useQuery } from "@tanstack/react-query";
import { ArchiveBox, Import } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { listMemberExportsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MemberExportResponse } from "../../api/generated/types.gen";
import {
  Avatar,
  EmptyState,
  Footnote,
  Header,
  IconButton,
  ListRow,
  ListScreen,
  Pill,
  showToast,
} from "../../components";
import { useDevice } from "../../device";
import { getMediaUrl } from "../../services/media";
import { useAccount } from "../../services/session/AccountProvider";
import { useSession } from "../../services/session/SessionProvider";
import { useTheme } from "../../theme";
import { formatDate } from "../../utils";

/** For an admin: the work records that the workplace keeps of erased accounts. */
export function MemberExportsScreen(): ReactNode {
  const { t } = useTranslation();
  const workplaceId = useAccount().membership?.workplaceId;
  const query = useQuery(listMemberExportsOptions({ query: { workplaceId } }));
  const exports = query.data?.items;

  return (
    <ListScreen
      header={<Header title={t("privacy.exports.title")} status={t("privacy.exports.status")} />}
      query={query}
      items={exports}
      getKey={({ membershipId }) => membershipId}
      renderItem={(item) => <MemberExportRow item={item} />}
      listFooter={exports?.length ? <Footnote text={t("privacy.exports.hint")} /> : null}
      empty={
        <EmptyState
          icon={ArchiveBox}
          title={t("privacy.exports.empty.title")}
          message={t("privacy.exports.empty.message")}
        />
      }
    />
  );
}

function MemberExportRow({ item }: { item: MemberExportResponse }): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, mediaKey } = item;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t("privacy.exports.dates", {
        erasureDate: formatDate(item.erasedAt),
        purgeDate: formatDate(item.purgeAt),
      })}
      status={mediaKey ? undefined : <Pill tone="info" label={t("privacy.exports.preparing")} />}
      trailing={mediaKey ? <DownloadButton name={name} mediaKey={mediaKey} /> : undefined}
    />
  );
}

function DownloadButton({ name, mediaKey }: { name: string; mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const { apiUrl, authHeaders } = useSession();
  const download = useMutation({
    mutationFn: () =>
      sharing.shareRemoteFile({
        url: getMediaUrl(apiUrl, mediaKey),
        headers: authHeaders,
        fileName: t("privacy.exports.fileName", { name }),
      }),
    onError: () =>
      showToast({
        type: "error",
        title: t("privacy.exports.failed"),
        message: t("privacy.exports.failedMessage"),
      }),
  });

  if (download.isPending) {
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />;
  }
  return (
    <IconButton
      icon={Import}
      variant="tinted"
      label={t("privacy.exports.download", { name })}
      onPress={() => download.mutate()}
    />
  );
}
