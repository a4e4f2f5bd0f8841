import { I18n } from 'i18n-js';
import { catalog } from './en';

interface PluralForms {
    one: string;
    other: string;
}

type KeyPath<Node> = {
    [Key in keyof Node & string]: Node[Key] extends string | PluralForms
        ? Key
        : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type StringKey = KeyPath<typeof catalog>;

const i18n = new I18n({ en: catalog });

/** Returns a catalog string with its `%{name}` placeholders filled. `count` selects the plural form. */
export function t(key: StringKey, values?: Record<string, string | number>): string {
    return i18n.t(key, values);
}
