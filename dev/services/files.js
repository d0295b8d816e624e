async function fetchFile({ uri, headers: requestHeaders, signal }) {
  const response = await fetch(uri, { headers: requestHeaders, signal });
  const { status } = response;
  const headers = Object.fromEntries(response.headers);
  if (status !== 200) {
    return { status, headers, errorText: await response.text() };
  }
  const file = await response.blob();
  return { status, headers, file, sizeBytes: file.size };
}

export const files = {
  async downloadFile(request) {
    try {
      return await fetchFile(request);
    } catch (error) {
      if (request.signal?.aborted) {
        return null;
      }
      throw error;
    }
  },
  // The browser saves the file, in place of the share sheet.
  async shareFile({ file, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = fileName;
    link.click();
  },
};
