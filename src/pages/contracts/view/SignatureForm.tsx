import { useMutation } from "@tanstack/react-query";
import { Warning2 } from "iconsax-react-nativejs";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ApiError, hasErrorCode } from "../../../api/ApiError";
import { getErrorMessage } from "../../../api/errors";
import { recordContractViewMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { ContractResponse } from "../../../api/generated/types.gen";
import { Banner, Button, Card, Checkbox, FieldError, Row, SectionTitle } from "../../../components";
import { useDevice, type SignaturePadHandle } from "../../../device";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { PAPER } from "./paper";
import { SignatureFrame } from "./SignatureFrame";
import { useSignContract } from "./useSignContract";

interface SignatureFormProps {
  contract: ContractResponse;
  /** The screen stops scrolling during a stroke. */
  onDrawingChange: (isDrawing: boolean) => void;
}

/** Tells the server that the worker has the contract on screen, for the PDF's certificate. */
function useRecordView(contractId: string): void {
  const isOnline = useIsOnline();
  const { mutate } = useMutation(recordContractViewMutation());
  useEffect(() => {
    if (isOnline) mutate({ path: { contractId } });
  }, [contractId, isOnline, mutate]);
}

export function SignatureForm({ contract, onDrawingChange }: SignatureFormProps): ReactNode {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice();
  const pad = useRef<SignaturePadHandle>(null);
  const [hasStroke, setHasStroke] = useState(false);
  const [hasConsented, setHasConsented] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sign = useSignContract(contract);
  useRecordView(contract.id);

  async function submit(): Promise<void> {
    const png = await pad.current?.readPng();
    setHasStroke(Boolean(png));
    setIsSubmitted(true);
    if (png && hasConsented) sign.mutate(png);
  }

  function clearPad(): void {
    pad.current?.clear();
    setHasStroke(false);
    setIsSubmitted(false);
    sign.reset();
  }

  const isRefusedAsBlank = hasErrorCode(sign.error, "signature_blank");
  const missingStrokeError = isSubmitted && !hasStroke && t("contracts.signature.strokeRequired");
  const padError = isRefusedAsBlank ? getErrorMessage(sign.error) : missingStrokeError;
  const canRetry = sign.error instanceof ApiError && sign.error.isRetryable;

  return (
    <>
      <SectionTitle title={t("contracts.signature.ownTitle")} />
      <Card>
        <SignatureFrame
          hint={hasStroke ? undefined : t("contracts.signature.placeholder")}
          isInvalid={Boolean(padError)}
          isDisabled={sign.isPending}
        >
          <SignaturePad
            ref={pad}
            accessibilityLabel={t("contracts.signature.pad")}
            inkColor={PAPER.ink}
            onStrokeStart={() => {
              setHasStroke(true);
              onDrawingChange(true);
            }}
            onStrokeEnd={() => {
              sign.reset();
              onDrawingChange(false);
            }}
          />
        </SignatureFrame>
        {padError ? <FieldError message={padError} /> : null}
        <Checkbox
          label={t("contracts.signature.consent")}
          checked={hasConsented}
          disabled={sign.isPending}
          error={isSubmitted && !hasConsented ? t("contracts.errors.consent_required") : undefined}
          onChange={setHasConsented}
        />
        {sign.isError && !isRefusedAsBlank && (
          <Banner
            tone="danger"
            icon={Warning2}
            message={getErrorMessage(sign.error)}
            action={
              canRetry ? { label: t("common.retry"), onPress: () => void submit() } : undefined
            }
          />
        )}
        <Row wrap align="stretch">
          <Button
            variant="neutral"
            label={t("contracts.signature.clear")}
            disabled={sign.isPending}
            onPress={clearPad}
            style={styles.clearButton}
          />
          <Button
            label={t("contracts.signature.sign")}
            busy={sign.isPending}
            onPress={() => void submit()}
            style={styles.signButton}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { flexGrow: 1 },
  signButton: { flexGrow: 5 },
});
