export * from "./mediaFiles";
export * from "./uploadImage";
export * from "./useUploadImage";
