// Imported before the app's own modules, so that an error while they load is reported without its message too.
import { crashReports } from './crashReports';

crashReports.start();
