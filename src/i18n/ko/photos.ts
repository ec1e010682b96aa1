export const photos = {
  source: {
    title: "사진 추가",
    camera: "사진 촬영",
    gallery: "앨범에서 선택",
    cameraDenied: "Daymark에 카메라 권한이 없어요. 앨범에서는 선택할 수 있어요.",
    cameraFailed: "사진을 찍지 못했어요. 앨범에서 선택해 보세요.",
    galleryFailed: "사진을 열지 못했어요. 다른 사진을 선택해 보세요.",
  },
  loadFailed: "사진을 불러오지 못했어요",
  retryLoading: "{{label}} 불러오기 실패. 다시 시도",
  viewer: {
    title: "사진 보기",
    position: "{{number}}/{{total}}",
    previous: "이전 사진",
    next: "다음 사진",
  },
  errors: {
    unsupported_image_type: "JPEG와 PNG 사진만 보낼 수 있어요.",
    corrupt_image: "손상된 사진이에요. 다시 찍거나 선택해 주세요.",
    too_many_pixels: "사진이 너무 커요. 더 작은 사진을 선택해 주세요.",
    upload_already_attached: "이미 보낸 사진이에요. 다시 추가해 주세요.",
  },
};
