export const texts = {
  sources: { camera: 'Take a photo', library: 'Choose from photos', files: 'Choose a file' },
  upload: { progress: 'Uploading {{name}}', cancel: 'Cancel uploading {{name}}' },
  permissionDenied: "The app isn't allowed to use that. Allow it in your phone's settings, or choose a file instead.",
} as const;

export const errors = {
  FILE_DAMAGED: "This file is damaged or incomplete and can't be opened.",
  FILE_NOT_ALLOWED: 'File type or size not allowed',
  IMAGE_TOO_LARGE: 'This image is larger than 110 megapixels.',
  PDF_PASSWORD_REQUIRED: 'This PDF needs a password.',
  PDF_TOO_LONG: 'This PDF has more than 500 pages.',
  STORAGE_FULL: 'Your Vault has reached its 2 GB limit. Delete a document to make room.',
  UPLOAD_ALREADY_RECEIVED: 'This file has already been uploaded.',
  URL_EXPIRED: 'That took too long. Try again.',
} as const;
