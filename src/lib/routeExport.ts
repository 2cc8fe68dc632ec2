import type { SharedFile } from '../services';
import type { ExportFormat, operations } from './api.gen';
import { apiClient } from './client';

export type ExportOptions = Required<NonNullable<operations['exportRoute']['parameters']['query']>>;

const MIME_TYPES: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  tcx: 'application/vnd.garmin.tcx+xml',
};

/** The server's file names are quoted ASCII, without escapes. */
const FILE_NAME_PATTERN = /filename="([^"]+)"/;

export async function fetchExportFile(
  routeId: string,
  options: ExportOptions,
): Promise<SharedFile> {
  const { data, headers } = await apiClient.get<string>(`/routes/${routeId}/export`, {
    params: options,
    responseType: 'text',
  });
  const fileName = FILE_NAME_PATTERN.exec(String(headers['content-disposition']))?.[1];
  return {
    fileName: fileName ?? `voral.${options.format}`,
    mimeType: MIME_TYPES[options.format],
    text: data,
  };
}
