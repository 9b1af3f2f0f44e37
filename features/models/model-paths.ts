import { MODEL_DIRECTORY } from '~/data/paths';

export interface ModelPaths {
    /** Contains the other paths. */
    baseDirectory: string;
    /** The partial or complete download. Its length is the resume offset. */
    archivePath: string;
    stagingDirectory: string;
    /** Appears only by a rename of stagingDirectory, so it is always complete. */
    installedDirectory: string;
}

export function getModelPaths(modelId: string): ModelPaths {
    const baseDirectory = `${MODEL_DIRECTORY}/${modelId}`;
    return {
        baseDirectory,
        archivePath: `${baseDirectory}/archive.tar.bz2`,
        stagingDirectory: `${baseDirectory}/staging`,
        installedDirectory: `${baseDirectory}/installed`,
    };
}
