import capture from './capture.json';
import common from './common.json';
import detail from './detail.json';
import library from './library.json';
import settings from './settings.json';
import sync from './sync.json';
import transcription from './transcription.json';
import transfer from './transfer.json';

export const english = { ...common, ...library, ...capture, ...transcription, ...detail, ...sync, ...settings, ...transfer };
