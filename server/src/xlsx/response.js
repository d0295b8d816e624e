import { z } from '@hono/zod-openapi';

export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const languageSchema = z.enum(['zh-CN', 'en']).default('zh-CN');

// One part of 4-byte characters leaves room for a title and two dates in a 255-byte file name.
const MAX_PART_CHARACTERS = 40;

function sanitizeNamePart(part) {
  const text = part.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return [...text].slice(0, MAX_PART_CHARACTERS).join('').trim();
}

/** Joins `parts`, which may be user text, into a name that every file system accepts. */
export function createXlsxFileName(parts) {
  return `${parts.map(sanitizeNamePart).filter(Boolean).join('_')}.xlsx`;
}

/** Sets the headers of a private download. `fileName` comes from `createXlsxFileName`. */
export function setAttachmentHeaders(honoContext, { fileName, sizeBytes }) {
  honoContext.header(
    'Content-Disposition',
    `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
  );
  honoContext.header('Access-Control-Expose-Headers', 'Content-Disposition');
  honoContext.header('Content-Length', String(sizeBytes));
  honoContext.header('Cache-Control', 'private, no-store');
}
