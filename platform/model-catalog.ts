import { z } from 'zod';
import catalogEntries from './model-catalog.json';
import type { CatalogModel } from './model-runtime';

const catalogModelSchema = z.object({
    id: z.string(),
    name: z.string(),
    sizeBytes: z.int().positive(),
    weightBytes: z.int().positive(),
    unusedBytes: z.int().nonnegative(),
    url: z.string().startsWith('https://'),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    rootDirectory: z.string(),
    requiredFiles: z.array(z.string()),
    modelType: z.enum(['moonshine_v2', 'nemo_transducer', 'whisper', 'omnilingual']),
    languageCodeOverrides: z.record(z.string(), z.string()),
    hasTokenTimestamps: z.boolean(),
    maxChunkSeconds: z.number().positive(),
    license: z.string(),
    maker: z.string(),
    errorPercentByLanguage: z.record(z.string(), z.number()),
    // Space-separated in the file, because one model lists more than 1,600 languages.
    languages: z.string().transform(languages => languages.split(' ')),
});

export const bundledModelCatalog: CatalogModel[] = z.array(catalogModelSchema).parse(catalogEntries);
