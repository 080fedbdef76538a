const MB = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_UPLOAD_BYTES = 20 * MB;
export const MAX_UNPACKED_BYTES = 100 * MB;
export const MAX_MEASURES = 5_000;
export const MAX_PLAYED_MEASURES = 20_000;
export const MAX_ENGRAVING_MS = 240_000;
export const MAX_WORKER_BYTES = 1536 * MB;
