import { fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { AuthenticatedImage } from "./AuthenticatedImage";
import { imageCache } from "./imageCache";

jest.mock("expo-image", () => {
  const { View } = jest.requireActual("react-native");
  const cacheMethods = {
    getCachePathAsync: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  };
  return { Image: Object.assign((props) => <View {...props} />, cacheMethods) };
});

const PHOTO = {
  url: "https://api.example/media/key",
  headers: { Authorization: "Bearer token" },
  cacheKey: "key",
  accessibilityLabel: "Page 1",
};

it("requests the image with the headers and caches it under cacheKey", () => {
  render(<AuthenticatedImage {...PHOTO} />);

  expect(screen.getByRole("image", { name: "Page 1" })).toHaveProp("source", {
    uri: PHOTO.url,
    headers: PHOTO.headers,
    cacheKey: "key",
  });
});

it("reports the size of the loaded image", () => {
  const onLoad = jest.fn();
  render(<AuthenticatedImage {...PHOTO} onLoad={onLoad} />);

  fireEvent(screen.getByRole("image"), "load", { source: { width: 800, height: 600, url: "" } });

  expect(onLoad).toHaveBeenCalledWith({ width: 800, height: 600 });
});

it("removes one image from the disk and memory caches", async () => {
  const file = new File(Paths.cache, "cached-image");
  file.create();
  jest.mocked(Image.getCachePathAsync).mockResolvedValue(file.uri.replace("file://", ""));

  await imageCache.remove("key");

  expect(file.exists).toBe(false);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

it("ignores the removal of an image that is not cached", async () => {
  jest.mocked(Image.getCachePathAsync).mockResolvedValue(null);

  await expect(imageCache.remove("key")).resolves.toBeUndefined();
});

it("clears the disk and memory caches", async () => {
  await imageCache.clear();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
