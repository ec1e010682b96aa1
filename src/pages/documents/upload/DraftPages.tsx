import { ArrowLeft, ArrowRight, TickCircle, Trash, Warning2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Pill, ProgressBar, Row, Text } from "../../../components";
import { PhotoSourceSheet } from "../../../components/photos";
import { sizes, spacing } from "../../../theme";
import { PageCard, PageGrid, PageViewer } from "../PageGrid";
import { AddZone } from "./AddZone";
import { MAX_PAGE_COUNT, type DraftPage } from "./drafts";
import type { DraftEditor } from "./useDraftEditor";
import type { DraftUpload } from "./useDraftUpload";

interface DraftPagesProps {
  pages: DraftPage[];
  editor: DraftEditor;
  upload: DraftUpload;
}

interface PageFooterProps extends DraftPagesProps {
  page: DraftPage;
  index: number;
}

function PageFooter({ pages, editor, upload, page, index }: PageFooterProps): ReactNode {
  const { t } = useTranslation();
  const { photo, mediaKey } = page;
  const number = index + 1;
  const progress = mediaKey ? 1 : (upload.progressByFileName[photo.fileName] ?? 0);

  return (
    <>
      {progress === "failed" && (
        <Pill
          tone="danger"
          icon={Warning2}
          label={t("documents.upload.pageFailed")}
          style={styles.pill}
        />
      )}
      {mediaKey !== null && (
        <Pill
          tone="success"
          icon={TickCircle}
          label={t("documents.upload.pageSent")}
          style={styles.pill}
        />
      )}
      {upload.isUploading ? (
        <View style={styles.progress}>
          <ProgressBar
            value={progress === "failed" ? 0 : progress}
            label={t("documents.upload.progress", { number })}
          />
        </View>
      ) : (
        <Row gap="none" justify="space-evenly" style={styles.controls}>
          <IconButton
            variant="plain"
            icon={ArrowLeft}
            label={t("documents.upload.moveEarlier", { number })}
            disabled={index === 0}
            onPress={() => editor.movePhoto(photo, index - 1)}
          />
          <IconButton
            variant="plain"
            icon={ArrowRight}
            label={t("documents.upload.moveLater", { number })}
            disabled={number === pages.length}
            onPress={() => editor.movePhoto(photo, index + 1)}
          />
          <IconButton
            variant="plain"
            color="danger"
            icon={Trash}
            label={t("documents.upload.remove", { number })}
            onPress={() => {
              upload.clearError();
              editor.removePhoto(photo);
            }}
          />
        </Row>
      )}
    </>
  );
}

export function DraftPages(props: DraftPagesProps): ReactNode {
  const { pages, editor, upload } = props;
  const { t } = useTranslation();
  const [isSourceVisible, setIsSourceVisible] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const freePageCount = MAX_PAGE_COUNT - pages.length;

  return (
    <>
      <PageGrid>
        {pages.map((page, index) => (
          <PageCard
            key={page.photo.fileName}
            photo={page.photo}
            index={index}
            onPress={() => setViewedIndex(index)}
          >
            <PageFooter {...props} page={page} index={index} />
          </PageCard>
        ))}
        {freePageCount > 0 && !upload.isUploading && (
          <AddZone
            isFirstPage={pages.length === 0}
            isBusy={editor.isPicking}
            onPress={() => setIsSourceVisible(true)}
          />
        )}
      </PageGrid>
      {freePageCount === 0 && (
        <Text variant="meta">{t("documents.upload.limit", { max: MAX_PAGE_COUNT })}</Text>
      )}
      <PhotoSourceSheet
        visible={isSourceVisible}
        onClose={() => setIsSourceVisible(false)}
        target={{ type: "document", typeId: editor.typeId }}
        onBusyChange={editor.setIsPicking}
        maxCount={freePageCount}
        onPick={editor.addPhotos}
      />
      <PageViewer
        photos={pages.map(({ photo }) => photo)}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    bottom: sizes.touchTarget + spacing.sm,
    left: spacing.md,
    maxWidth: "86%",
    pointerEvents: "none",
  },
  controls: { marginTop: -spacing.xs },
  progress: {
    height: sizes.touchTarget,
    justifyContent: "center",
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
