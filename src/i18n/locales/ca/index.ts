import account from './account.json';
import analysis from './analysis.json';
import auth from './auth.json';
import common from './common.json';
import community from './community.json';
import explore from './explore.json';
import exportCatalogue from './export.json';
import importCatalogue from './import.json';
import library from './library.json';
import route from './route.json';
import score from './score.json';
import weather from './weather.json';

export const ca = {
  account,
  analysis,
  auth,
  common,
  community,
  explore,
  export: exportCatalogue,
  import: importCatalogue,
  library,
  route,
  score,
  weather,
};
