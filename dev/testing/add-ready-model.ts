import { createSpeechModel } from '~/data/tables/speech-models';
import type { CoreServices } from '~/features/core-services';
import { getModelPaths } from '~/features/models/model-paths';
import { listRequiredPaths } from '~/platform/model-runtime';
import { speechModelSaved } from '~/store/speech-models-slice';

/** Installs a catalog model without a download. */
export async function addReadyModel({ platform, store }: Pick<CoreServices, 'platform' | 'store'>, modelId: string): Promise<void> {
    const model = platform.modelCatalog.find(({ id }) => id === modelId);
    if (!model) throw new Error(`modelId ${modelId} is not in the catalog`);
    const path = getModelPaths(modelId).installedDirectory;
    for (const filePath of listRequiredPaths(model, path)) await platform.files.writeFile(filePath, 'weights');
    store.dispatch(speechModelSaved(createSpeechModel({ id: modelId, state: 'ready', progress: 100, path })));
}
