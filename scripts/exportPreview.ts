import { runCommand } from './commands';
import { copyMapWorker } from './copyMapWorker';

copyMapWorker();
runCommand('expo export dev/preview --platform web');
