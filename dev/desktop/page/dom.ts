export function getElement<Element extends HTMLElement = HTMLElement>(selector: string, parent: ParentNode = document): Element {
    const element = parent.querySelector<Element>(selector);
    if (!element) throw new Error(`No element matches selector ${selector}`);
    return element;
}

/** Clones a template and sets the text of its elements by selector. Text is never parsed as HTML. */
export function fillTemplate(templateSelector: string, textsBySelector: Record<string, string>): DocumentFragment {
    const fragment = document.importNode(getElement<HTMLTemplateElement>(templateSelector).content, true);
    for (const [selector, text] of Object.entries(textsBySelector)) getElement(selector, fragment).textContent = text;
    return fragment;
}
