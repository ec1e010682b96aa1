import { useMutation } from "@tanstack/react-query";
import { Clock, DocumentText, Edit2, Import, Messages2, User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Footnote,
  Header,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
} from "../../components";
import { useDevice } from "../../device";
import { useSession } from "../../services/session/SessionProvider";

const CONTENTS = [
  { name: "records", icon: Clock },
  { name: "contracts", icon: Edit2 },
  { name: "documents", icon: DocumentText },
  { name: "messages", icon: Messages2 },
  { name: "account", icon: User },
] as const;

export function DataDownloadScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { apiUrl, authHeaders } = useSession();
  const download = useMutation({
    mutationFn: () =>
      sharing.shareRemoteFile({
        url: `${apiUrl}/me/export`,
        headers: authHeaders,
        fileName: t("privacy.download.fileName"),
      }),
  });

  return (
    <Screen
      header={<Header title={t("privacy.download.title")} status={t("privacy.download.status")} />}
      footer={
        <>
          {download.isPending && <Banner tone="info" message={t("privacy.download.preparing")} />}
          {download.isError && <Banner tone="danger" message={t("privacy.download.failed")} />}
          <Button
            icon={Import}
            label={t("privacy.download.action")}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        </>
      }
    >
      <SectionTitle title={t("privacy.download.contents")} />
      <RowGroup>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`privacy.download.${name}.title`)}
            subtitle={t(`privacy.download.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Footnote text={t("privacy.download.hint")} />
    </Screen>
  );
}
