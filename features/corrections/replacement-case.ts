import { upperFirst } from 'es-toolkit';

function isLowercase(text: string): boolean {
    return text === text.toLowerCase();
}

/** A correction between lowercase words keeps the capital letter at the start of a sentence. Any other is inserted as typed. */
export function getReplacementText(
    { originalText, replacementText }: { originalText: string; replacementText: string },
    matchedText: string,
): string {
    const isCapitalized = !isLowercase(matchedText[0]) && isLowercase(originalText + replacementText);
    return isCapitalized ? upperFirst(replacementText) : replacementText;
}
