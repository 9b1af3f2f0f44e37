import { bundledModelCatalog } from '~/platform/model-catalog';
import { findRecommendedModel } from './model-ranking';

test.each([
    ['en-US', 8, 'parakeet-tdt-110m-en'],
    ['de', 5.5, 'whisper-turbo'],
    ['de', 4, 'whisper-base'],
    ['zh-Hant', 4, 'whisper-base'],
    ['es', 4, 'whisper-base'],
    ['hi', 4, 'omnilingual-300m-v2'],
    ['bn', 8, 'omnilingual-300m-v2'],
    ['zu', 8, 'omnilingual-300m-v2'],
    ['kl', 8, undefined],
])('recommends for %s with %d GB of memory: %s', (language, memoryGigabytes, expectedModelId) => {
    expect(findRecommendedModel(bundledModelCatalog, language, memoryGigabytes * 1e9)?.id).toBe(expectedModelId);
});
