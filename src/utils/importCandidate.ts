import type { StravaRoute } from '../lib/api.gen';
import type { LocalFile } from '../services';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const MAX_ROUTE_NAME_LENGTH = 120;

/** What the rider has chosen to import. `expectedTrailId` is the trail just opened on Wikiloc. */
export type ImportCandidate =
  | { kind: 'file'; file: LocalFile; expectedTrailId?: string }
  | { kind: 'strava'; route: StravaRoute };

export function getCandidateId(candidate: ImportCandidate): string {
  return candidate.kind === 'file' ? candidate.file.path : candidate.route.id;
}

export function getCandidateName(candidate: ImportCandidate): string {
  return candidate.kind === 'file' ? candidate.file.name : candidate.route.name;
}

/** The only faults that the app judges by itself. The server judges the content. */
export function findSizeFault({ sizeBytes }: LocalFile): 'empty' | 'tooLarge' | null {
  if (sizeBytes === 0) {
    return 'empty';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'tooLarge' : null;
}
