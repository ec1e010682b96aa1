import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

import type { Variant } from "../../api/generated/types.gen";
import { type AuthenticatedImageProps, type Photo, useDevice } from "../../device";
import { getImageCacheKey, getMediaUrl } from "../../services/media";
import { useSession } from "../../services/session/SessionProvider";

/** A media key on the server, or a photo on the phone that is not uploaded yet. */
export type PhotoReference = string | Photo;

export function getPhotoId(photo: PhotoReference): string {
  return typeof photo === "string" ? photo : photo.fileName;
}

interface PhotoImageProps extends Pick<
  AuthenticatedImageProps,
  "contentFit" | "onLoad" | "onError"
> {
  photo: PhotoReference;
  variant: Variant;
  label: string;
}

/** Fills its parent with the photo, and has no loading or failure state of its own. */
export function PhotoImage({ photo, variant, label, ...props }: PhotoImageProps): ReactNode {
  const { AuthenticatedImage, photoPicker } = useDevice();
  const { apiUrl, authHeaders } = useSession();

  if (typeof photo === "string") {
    return (
      <AuthenticatedImage
        {...props}
        url={getMediaUrl(apiUrl, photo, variant)}
        headers={authHeaders}
        cacheKey={getImageCacheKey(photo, variant)}
        accessibilityLabel={label}
        allowDownscaling={variant === "thumbnail"}
        style={styles.image}
      />
    );
  }
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{ uri: photoPicker.getPhotoUri(photo) }}
      resizeMode={props.contentFit}
      resizeMethod={variant === "thumbnail" ? "resize" : "scale"}
      onLoad={() => props.onLoad?.(photo)}
      onError={() => props.onError?.()}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", width: "100%", height: "100%" },
});
