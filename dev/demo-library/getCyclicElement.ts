/** The element at `index` modulo the length. */
export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
    const element = elements[index % elements.length];
    if (element === undefined) {
        throw new Error(`No element at index ${index} in a list of length ${elements.length}`);
    }
    return element;
}
