import multer from 'multer';
import { RefusalError, ValidationError } from '../errors.js';

/** Reads the multipart part `file` into `request.file.buffer`, after counting it against the upload limit. */
export function createUploadParser({ rateLimiter }, { maxBytes }) {
  const parseUpload = multer({ limits: { fileSize: maxBytes, files: 1, fields: 5 } }).single('file');

  return async (request, response, next) => {
    await rateLimiter.consume('uploads', request.userId);
    const error = await new Promise((resolve) => parseUpload(request, response, resolve));
    if (error?.code === 'LIMIT_FILE_SIZE') {
      throw new RefusalError(413, 'too_large', `Choose a file of up to ${maxBytes / 2 ** 20} MB`);
    }
    if (error || !request.file) {
      throw new ValidationError({ file: 'Choose a file' });
    }
    next();
  };
}
