import core from './core.json';
import catalog from './catalog.json';
import importParser from './importParser.json';
import importScreens from './importScreens.json';
import documents from './documents.json';
import service from './service.json';
import premium from './premium.json';
import exportLists from './exportLists.json';
import widgets from './widgets.json';
import backup from './backup.json';
import trip from './trip.json';

export default {
  ...core,
  ...catalog,
  ...importParser,
  ...importScreens,
  ...documents,
  ...service,
  ...premium,
  ...exportLists,
  ...widgets,
  ...backup,
  ...trip,
};
