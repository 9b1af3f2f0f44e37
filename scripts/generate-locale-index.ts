import { writeFileSync } from 'node:fs';
import { buildLocaleIndex, LOCALE_INDEX_PATH } from './locale-files';

writeFileSync(LOCALE_INDEX_PATH, buildLocaleIndex());
