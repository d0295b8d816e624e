import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';

const IMPORT_TIMEOUT_MS = 120_000;

async function postSpreadsheet(path, { options, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('options', JSON.stringify(options));
  try {
    return await apiClient.postForm(path, form, { timeout: IMPORT_TIMEOUT_MS });
  } catch (error) {
    // The picker cannot check the size of every file, and the general message is about photos.
    throw error.code === 'file_too_large'
      ? Object.assign(error, { code: 'import_file_too_large' })
      : error;
  }
}

/** @returns {Promise<import('./schema').components['schemas']['ImportPreview']>} */
export function previewImport({ kind, file, options }) {
  return postSpreadsheet('/imports/preview', { kind, file, options });
}

/** @returns {Promise<import('./schema').components['schemas']['Import']>} */
export function createImport({ id, kind, file, options }) {
  return refreshAfterWrite(
    postSpreadsheet('/imports', { id, kind, file, options }),
  );
}

export function createTemplateRequest(kind) {
  return { path: '/imports/template', params: { kind } };
}
