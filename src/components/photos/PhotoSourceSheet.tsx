import { Camera, CameraSlash, Gallery } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Photo, type PhotoSource, useDevice } from "../../device";
import { type PhotoTarget, usePickPhotos } from "../../services/media";
import { ActionSheet, type SheetAction } from "../ActionSheet";
import { Banner } from "../Banner";
import { showToast } from "../Toast";

export interface PhotoSourceSheetProps {
  visible: boolean;
  onClose: () => void;
  target: PhotoTarget;
  /** True from the choice of a source until `onPick`: encoding the photos takes seconds. */
  onBusyChange: (isBusy: boolean) => void;
  /** Receives at least one photo. The caller deletes each with `photoPicker.deletePhoto`. */
  onPick: (photos: Photo[]) => void;
  /** The most photos to select from the gallery. */
  maxCount?: number;
  title?: string;
}

/**
 * Offers the camera and the gallery. If the camera is denied it opens again with the gallery and a
 * link to the system settings, so keep it mounted after `onClose`.
 */
export function PhotoSourceSheet({
  visible,
  onClose,
  target,
  onBusyChange,
  onPick,
  maxCount = 1,
  title,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const pickPhotos = usePickPhotos(target);
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);

  async function openPicker(source: PhotoSource): Promise<void> {
    onBusyChange(true);
    try {
      const result = await pickPhotos({ source, maxCount });
      if (result.status === "picked") onPick(result.photos);
      if (result.status === "denied") setIsFallbackVisible(true);
    } catch {
      showToast({ type: "error", title: t(`photos.source.${source}Failed`) });
    }
    onBusyChange(false);
  }

  function openSystemSettings(): void {
    setIsFallbackVisible(false);
    void systemSettings.open();
  }

  const cameraAction: SheetAction = {
    icon: Camera,
    label: t("photos.source.camera"),
    onPress: () => void openPicker("camera"),
  };
  const galleryAction: SheetAction = {
    icon: Gallery,
    label: t("photos.source.gallery"),
    onPress: () => void openPicker("gallery"),
  };
  const sheetTitle = title ?? t("photos.source.title");

  return (
    <>
      <ActionSheet
        title={sheetTitle}
        visible={visible}
        onClose={onClose}
        actions={[cameraAction, galleryAction]}
      />
      <ActionSheet
        title={sheetTitle}
        visible={isFallbackVisible}
        onClose={() => setIsFallbackVisible(false)}
        actions={[galleryAction]}
      >
        <Banner
          icon={CameraSlash}
          message={t("photos.source.cameraDenied")}
          action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
        />
      </ActionSheet>
    </>
  );
}
