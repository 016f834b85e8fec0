export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
export const DOCUMENT_MIME_TYPES = ['application/pdf', ...IMAGE_MIME_TYPES];
