import { randomUUID } from "expo-crypto";
import { Camera, Send2 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { IconButton, Row, Text } from "../../../components";
import { PhotoSourceSheet } from "../../../components/photos";
import { type Photo, useDevice } from "../../../device";
import { useChat } from "../../../services/chat/ChatContext";
import { EMPTY_DRAFT, isDraftEmpty, joinDrafts, splitDraft } from "../../../services/chat/drafts";
import { useMembership } from "../../../services/session/AccountProvider";
import { createStyles, radii, sizes, spacing, typography, useTheme } from "../../../theme";
import { countCodePoints, createTimestamp } from "../../../utils";
import { DraftPhotos } from "./DraftPhotos";
import { useDraft } from "./useDraft";
import { showStorageError } from "./useOutboxActions";

const MAX_TEXT_LENGTH = 4000;
const MAX_PHOTO_COUNT = 5;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  threadId: string;
  parentId: string | null;
  onSend: () => void;
}

export function Composer({ threadId, parentId, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { outbox } = useChat();
  const { photoPicker } = useDevice();
  const { id: senderId, workplace } = useMembership();
  const [draft, updateDraft] = useDraft(parentId ?? threadId);
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const excessLength = countCodePoints(draft.text) - MAX_TEXT_LENGTH;
  const label = t(parentId ? "chat.composer.comment" : "chat.composer.message");

  function sendDraft(): void {
    const sentAt = createTimestamp(Date.now(), workplace.utcOffsetMinutes);
    const entries = splitDraft(draft).map((content) => ({
      ...content,
      idempotencyKey: randomUUID(),
      threadId,
      parentId,
      senderId,
      sentAt,
      photoKey: null,
      refusal: null,
    }));
    outbox.enqueue(entries).then(onSend, () => {
      updateDraft((typedSince) => joinDrafts(draft, typedSince));
      showStorageError();
    });
    updateDraft(() => EMPTY_DRAFT);
  }

  function removePhoto(photo: Photo): void {
    updateDraft(({ text, photos }) => ({ text, photos: photos.filter((item) => item !== photo) }));
    void photoPicker.deletePhoto(photo);
  }

  return (
    <>
      <DraftPhotos photos={draft.photos} onRemove={removePhoto} />
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger" align="center">
          {t("chat.composer.tooLong", { count: excessLength })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={Camera}
          label={t("chat.composer.addPhoto")}
          disabled={draft.photos.length >= MAX_PHOTO_COUNT}
          busy={isPicking}
          onPress={() => setIsSourceSheetVisible(true)}
        />
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.progress}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={(text) => updateDraft(({ photos }) => ({ text, photos }))}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={Send2}
          label={t("chat.composer.send")}
          disabled={isDraftEmpty(draft) || excessLength > 0 || isPicking}
          onPress={sendDraft}
        />
      </Row>
      <PhotoSourceSheet
        visible={isSourceSheetVisible}
        onClose={() => setIsSourceSheetVisible(false)}
        target={{ type: "message", threadId, parentId }}
        onBusyChange={setIsPicking}
        maxCount={MAX_PHOTO_COUNT - draft.photos.length}
        onPick={(photos) => updateDraft((current) => joinDrafts(current, { text: "", photos }))}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...typography.menu,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.card,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
