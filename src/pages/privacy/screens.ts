import { DataDownloadScreen } from "./DataDownloadScreen";
import { DeletionScreen } from "./DeletionScreen";
import { MemberExportsScreen } from "./MemberExportsScreen";

export const privacyScreens = {
  DataDownload: DataDownloadScreen,
  Deletion: DeletionScreen,
  MemberExports: MemberExportsScreen,
};
