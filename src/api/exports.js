/** Returns the download of the report `name`, with the `params` of its screen. */
export function createReportExportRequest(name, params) {
  return { path: `/reports/${name}/export`, params };
}
