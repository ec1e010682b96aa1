export * from "./mediaFiles";
export * from "./uploadImage";
export * from "./usePickPhotos";
export * from "./useUploadImage";
