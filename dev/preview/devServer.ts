import { API_PREFIX } from './addresses.mts';

export interface Sample {
  name: string;
  fileName: string;
}

export async function fetchSamples(): Promise<Sample[]> {
  return (await fetchDevResource('samples')).json();
}

export async function fetchSampleFile({ fileName }: Sample): Promise<File> {
  const response = await fetchDevResource(`samples/${encodeURIComponent(fileName)}`);
  return new File([await response.blob()], fileName);
}

export async function fetchLatestCode(email: string): Promise<string | undefined> {
  const response = await fetchDevResource(`mail?to=${encodeURIComponent(email)}`);
  const messages: { text: string }[] = await response.json();
  return messages[0]?.text.match(/\b\d{6}\b/)?.[0];
}

async function fetchDevResource(path: string): Promise<Response> {
  // Without cookies the request passes the offline switch: these stand for local files and tools.
  const response = await fetch(`${API_PREFIX}/dev/${path}`, { credentials: 'omit' });
  if (!response.ok) {
    throw new Error(`GET /dev/${path} failed: status=${response.status}`);
  }
  return response;
}
