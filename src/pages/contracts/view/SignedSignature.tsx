import { useMutation } from "@tanstack/react-query";
import { Export, Lock1, Printer, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ContractResponse } from "../../../api/generated/types.gen";
import { Banner, Button, ButtonRow, Card, Row, SectionTitle, Text } from "../../../components";
import { PhotoThumbnail } from "../../../components/photos";
import { useDevice } from "../../../device";
import { getMediaUrl } from "../../../services/media";
import { useSession } from "../../../services/session/SessionProvider";
import { radii, useCompactLayout, useTheme } from "../../../theme";
import { formatDate } from "../../../utils";
import { shortenForFileName } from "../../../utils/fileName";
import { PAPER } from "./paper";

type PdfAction = "printRemotePdf" | "shareRemoteFile";

/** The locked signature and the PDF of a signed contract. Renders nothing for an unsigned one. */
export function SignedSignature({ contract }: { contract: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isCompact = useCompactLayout();
  const { sharing } = useDevice();
  const { apiUrl, authHeaders } = useSession();
  const { signatureKey, pdfKey, signedAt, version, workerName: name } = contract;

  const openPdf = useMutation({
    mutationFn: ({ action, key }: { action: PdfAction; key: string }) =>
      sharing[action]({
        url: getMediaUrl(apiUrl, key),
        headers: authHeaders,
        fileName: t("contracts.signature.fileName", { version, name: shortenForFileName(name) }),
      }),
  });
  const pendingAction = openPdf.isPending ? openPdf.variables.action : null;

  if (!signatureKey || !pdfKey || !signedAt) return null;
  return (
    <>
      <SectionTitle title={t("contracts.signature.title")} />
      <Card>
        <PhotoThumbnail
          photo={signatureKey}
          label={t("contracts.signature.image", { name })}
          contentFit="contain"
          style={styles.signature}
        />
        <Row gap="sm">
          <Lock1 size={18} color={tones.success.text} />
          <Text variant="meta" color="success" weight="semibold" style={styles.caption}>
            {t("contracts.signature.signedBy", { name, date: formatDate(signedAt) })}
          </Text>
        </Row>
        {openPdf.isError && (
          <Banner
            tone="danger"
            icon={Warning2}
            message={t("contracts.signature.pdfFailed")}
            action={{ label: t("common.retry"), onPress: () => openPdf.mutate(openPdf.variables) }}
          />
        )}
        <ButtonRow>
          <Button
            variant="tinted"
            icon={isCompact ? undefined : Printer}
            label={t("contracts.signature.openPdf")}
            busy={pendingAction === "printRemotePdf"}
            onPress={() => openPdf.mutate({ action: "printRemotePdf", key: pdfKey })}
          />
          <Button
            variant="neutral"
            icon={isCompact ? undefined : Export}
            label={t("common.share")}
            busy={pendingAction === "shareRemoteFile"}
            onPress={() => openPdf.mutate({ action: "shareRemoteFile", key: pdfKey })}
          />
        </ButtonRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  signature: {
    height: 132,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: PAPER.baseline,
    backgroundColor: PAPER.background,
  },
  caption: { flex: 1 },
});
