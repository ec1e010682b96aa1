export const photos = {
  source: {
    title: "Add a photo",
    camera: "Take a photo",
    gallery: "Choose from your photos",
    cameraDenied: "Daymark isn’t allowed to use the camera. You can still choose from your photos.",
    cameraFailed: "Couldn’t take a photo. Try choosing one instead.",
    galleryFailed: "Couldn’t open that photo. Try another one.",
  },
  loadFailed: "Couldn’t load this photo",
  retryLoading: "{{label}} didn’t load. Retry",
  viewer: {
    title: "Photo viewer",
    position: "{{number}} of {{total}}",
    previous: "Previous photo",
    next: "Next photo",
  },
  errors: {
    unsupported_image_type: "Only JPEG and PNG photos can be sent.",
    corrupt_image: "That photo is damaged. Take or choose it again.",
    too_many_pixels: "That photo is too large. Choose a smaller one.",
    upload_already_attached: "That photo was already sent. Add it again.",
  },
  fieldErrors: {},
} as const;
