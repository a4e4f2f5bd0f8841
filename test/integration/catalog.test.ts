import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalog } from '@/localisation/en';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

/** The product's specification fixes this string's punctuation. */
const STRAIGHT_APOSTROPHE_KEYS = ['dj.failure.title'];

/** A plural entry is one key with the texts of all its forms. */
function listEntries(node: object, prefix = ''): { key: string; texts: string[] }[] {
    return Object.entries(node).flatMap(([name, value]) => {
        const key = prefix + name;
        if (typeof value === 'string') {
            return { key, texts: [value] };
        }
        const isPlural = Object.keys(value).join() === 'one,other';
        return isPlural ? { key, texts: [value.one, value.other] } : listEntries(value, `${key}.`);
    });
}

function readSourceText(): string {
    return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter(path => /(?<!\.test)\.tsx?$/.test(path))
        .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
        .join('\n');
}

const entries = listEntries(catalog);

it('has no unused key', () => {
    const sourceText = readSourceText();
    // `errors.${kind}` uses every key with one segment in place of the expression.
    const templatePatterns = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
        ([, template = '']) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`),
    );

    const unusedKeys = entries
        .map(({ key }) => key)
        .filter(key => !sourceText.includes(`'${key}'`))
        .filter(key => !templatePatterns.some(pattern => pattern.test(key)));

    expect(unusedKeys).toEqual([]);
});

it('uses typographic apostrophes, quotation marks and ellipses', () => {
    const keysWithAsciiPunctuation = entries
        .filter(({ texts }) => texts.some(text => /['"]|\.\.\./.test(text)))
        .map(({ key }) => key);

    expect(keysWithAsciiPunctuation).toEqual(STRAIGHT_APOSTROPHE_KEYS);
});
