import { useCallback } from "react";

import type { UploadResponse } from "../../api/generated/types.gen";
import { useDevice } from "../../device";
import { useSession } from "../session/SessionProvider";
import { type ImageUpload, uploadImage } from "./uploadImage";

/** Returns `uploadImage` for the current session. */
export function useUploadImage(): (upload: ImageUpload) => Promise<UploadResponse> {
  const { uploader } = useDevice();
  const { apiUrl, authHeaders } = useSession();
  return useCallback(
    (upload) => uploadImage(uploader, { apiUrl, authHeaders }, upload),
    [uploader, apiUrl, authHeaders],
  );
}
