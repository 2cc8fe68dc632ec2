import { StackActions } from '@react-navigation/native';

import type { LocalFile } from '../services';
import type { ImportCandidate } from '../utils/importCandidate';
import { navigationRef } from './navigationRef';
import type { SignedInParamList } from './types';

/** Shows `candidate` on Import, from any screen. The screen of a source is closed on the way. */
export function openImport(candidate: ImportCandidate) {
  const screenName = navigationRef.getCurrentRoute()?.name;
  if (screenName === 'StravaImport' || screenName === 'WikilocImport') {
    navigationRef.dispatch(StackActions.popTo('Import', { candidate }, { merge: true }));
  } else {
    navigationRef.navigate('Import', { candidate }, { merge: true, pop: true });
  }
}

/** A file that arrives during the Wikiloc steps is expected to be the trail that was opened. */
export function openFileImport(file: LocalFile) {
  const params: SignedInParamList['WikilocImport'] = navigationRef.getCurrentRoute()?.params;
  openImport({ kind: 'file', file, expectedTrailId: params?.openedTrailId });
}
