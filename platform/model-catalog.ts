import * as v from 'valibot';
import { countSchema, hex32BytesSchema } from '~/utils/schemas';
import catalogEntries from './model-catalog.json';
import type { CatalogModel } from './model-runtime';

const catalogModelSchema = v.object({
    id: v.string(),
    name: v.string(),
    sizeBytes: countSchema,
    weightBytes: countSchema,
    unusedBytes: countSchema,
    url: v.pipe(v.string(), v.startsWith('https://')),
    sha256: hex32BytesSchema,
    rootDirectory: v.string(),
    requiredFiles: v.array(v.string()),
    modelType: v.picklist(['moonshine_v2', 'nemo_transducer', 'whisper', 'omnilingual']),
    languageCodeOverrides: v.record(v.string(), v.string()),
    hasTokenTimestamps: v.boolean(),
    maxChunkSeconds: countSchema,
    license: v.string(),
    maker: v.string(),
    errorPercentByLanguage: v.record(v.string(), v.number()),
    // Space-separated in the file, because one model lists more than 1,600 languages.
    languages: v.pipe(
        v.string(),
        v.transform(languages => languages.split(' ')),
    ),
});

export const bundledModelCatalog: CatalogModel[] = v.parse(v.array(catalogModelSchema), catalogEntries);
