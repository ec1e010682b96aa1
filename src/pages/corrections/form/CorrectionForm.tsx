import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "../../../api/ApiError";
import {
  Card,
  Divider,
  FormError,
  Screen,
  SegmentedControl,
  showToast,
  SubmitButton,
  Text,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../../components";
import { useIdempotencyKey } from "../../../hooks/useIdempotencyKey";
import { DurationRow } from "./DurationRow";
import type { CorrectionFormParams, Prefill } from "./prefill";
import { ReasonCard } from "./ReasonCard";
import { RecordSummary } from "./RecordSummary";
import { SideFields } from "./SideFields";
import { useFileCorrection } from "./useFileCorrection";
import { usePreviewQuery } from "./usePreviewQuery";
import { buildProposal, CORRECTION_SCHEMA, createInitialValues, hasRequiredTimes } from "./values";

const SHIFT_CORRECTION_TYPES = ["edit", "void"] as const;

interface CorrectionFormProps {
  header: ReactNode;
  params: CorrectionFormParams;
  initialPrefill: Prefill;
  /** Submitting also approves the request. */
  shouldApprove: boolean;
  onOpenDay: (date: string) => void;
}

export function CorrectionForm({
  header,
  params,
  initialPrefill,
  shouldApprove,
  onOpenDay,
}: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const fileCorrection = useFileCorrection(shouldApprove);
  const addIdempotencyKey = useIdempotencyKey();
  // A refetch of the records must not change what the typed values refer to.
  const [prefill] = useState(initialPrefill);
  const { membershipId, date } = params;

  const form = useForm({
    initialValues: createInitialValues(prefill, date),
    validationSchema: CORRECTION_SCHEMA,
    serverFieldNames: { proposedStart: "startTime", proposedEnd: "endTime" },
    async onSubmit(values) {
      const body = addIdempotencyKey({
        ...buildProposal(values, prefill, membershipId),
        reason: values.reason,
        conflictIds: values.type === "void" ? [] : prefill.conflicts.map(({ id }) => id),
      });
      try {
        const correction = await fileCorrection(body);
        guard.allowLeaving();
        onOpenDay(correction.date);
      } catch (error) {
        if (error instanceof ApiError && error.status === 422) {
          // The time fields show the preview's answer, which is now stale, and may be scrolled away.
          void preview.refetch();
          showToast({ type: "error", title: t("corrections.form.notSent") });
        }
        throw error;
      }
    },
  });
  const guard = useUnsavedChanges(form.dirty);
  const { values } = form;
  const preview = usePreviewQuery(
    buildProposal(values, prefill, membershipId),
    hasRequiredTimes(values),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton
            form={form}
            label={t(shouldApprove ? "corrections.form.adminSubmit" : "corrections.form.submit")}
          />
        </>
      }
    >
      <RecordSummary prefill={prefill} preview={preview} onOpenDay={() => onOpenDay(date)} />
      <Card>
        {prefill.shift && (
          <SegmentedControl
            variant="input"
            options={SHIFT_CORRECTION_TYPES.map((value) => ({
              value,
              label: t(`corrections.form.${value}`),
            }))}
            value={values.type}
            onChange={(type) => void form.setFieldValue("type", type)}
          />
        )}
        {values.type === "void" ? (
          <Text color="secondary">{t("corrections.form.voidHint")}</Text>
        ) : (
          <>
            <SideFields form={form} side="start" preview={preview} />
            <SideFields form={form} side="end" preview={preview} />
            <Divider />
            <DurationRow preview={preview} recordedMinutes={prefill.shift?.minutes ?? null} />
          </>
        )}
      </Card>
      <ReasonCard form={form} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
