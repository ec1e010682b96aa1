export const photos = {
  source: {
    title: "Agregar una foto",
    camera: "Tomar una foto",
    gallery: "Elegir de tus fotos",
    cameraDenied: "Daymark no tiene permiso para usar la cámara. Aún puedes elegir de tus fotos.",
    cameraFailed: "No se pudo tomar la foto. Prueba a elegir una.",
    galleryFailed: "No se pudo abrir esa foto. Prueba con otra.",
  },
  loadFailed: "No se pudo cargar la foto",
  retryLoading: "No se cargó: {{label}}. Reintentar",
  viewer: {
    title: "Visor de fotos",
    position: "{{number}} de {{total}}",
    previous: "Foto anterior",
    next: "Foto siguiente",
  },
  errors: {
    unsupported_image_type: "Solo se pueden enviar fotos JPEG y PNG.",
    corrupt_image: "Esa foto está dañada. Tómala o elígela de nuevo.",
    too_many_pixels: "Esa foto es demasiado grande. Elige una más pequeña.",
    upload_already_attached: "Esa foto ya se envió. Agrégala de nuevo.",
  },
};
