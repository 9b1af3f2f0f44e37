export interface PackageLicense {
    name: string;
    /** SPDX expression. */
    license: string;
    /** The copyright lines of the package's license files. */
    copyright: string;
    /** Index into LicenseList.texts. */
    textIndex: number;
}

/** The format of licenses.json, which `npm run licenses` generates. */
export interface LicenseList {
    packages: PackageLicense[];
    /** The license files without their copyright lines, so that packages can share a text. */
    texts: string[];
}
