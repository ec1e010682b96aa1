// Separate from the kit's index, because these components need a session.
export type { PhotoReference } from "./PhotoImage";
export * from "./PhotoSourceSheet";
export * from "./PhotoThumbnail";
export * from "./PhotoViewer";
export type { ViewerPhoto } from "./PhotoViewerPage";
