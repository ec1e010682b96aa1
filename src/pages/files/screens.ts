import { FilesScreen } from "./FilesScreen";

export const filesScreens = { OwnFiles: FilesScreen };
