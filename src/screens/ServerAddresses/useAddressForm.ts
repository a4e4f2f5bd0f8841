import { useState } from 'react';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { editServerAddresses } from '@/store/servers/thunks';
import { useAppServices } from '../shared/AppServicesContext';
import { resolveAddress, type ResolvedAddress } from './resolveAddress';

export const ADDRESS_TYPES = ['local', 'remote'] as const;

type AddressType = (typeof ADDRESS_TYPES)[number];

type Fields<Value> = Record<AddressType, Value>;

interface AddressForm {
    texts: Fields<string>;
    /** The last check of the current texts. */
    results: Fields<ResolvedAddress> | null;
    status: 'editing' | 'checking' | 'saved';
    hasChanges: boolean;
    /** An address did not respond, and the next `save` stores it all the same. */
    canSaveUnverified: boolean;
    setText(type: AddressType, text: string): void;
    save(): Promise<void>;
}

function getSavedTexts({ addresses }: Server): Fields<string> {
    const findUrl = (type: AddressType): string =>
        addresses.find(address => address.type === type)?.url ?? '';
    return { local: findUrl('local'), remote: findUrl('remote') };
}

export function useAddressForm(server: Server): AddressForm {
    const { store, config } = useAppServices();
    const savedTexts = getSavedTexts(server);
    const [texts, setTexts] = useState(savedTexts);
    const [results, setResults] = useState<AddressForm['results']>(null);
    const [status, setStatus] = useState<AddressForm['status']>('editing');
    const canSaveUnverified =
        results !== null &&
        Object.values(results).every(({ url, error }) => url !== null || error === null);

    function storeAddresses(resolved: Fields<ResolvedAddress>): void {
        const addresses = ADDRESS_TYPES.flatMap(type => {
            const { url } = resolved[type];
            return url === null ? [] : [{ url, type }];
        });
        void store.dispatch(editServerAddresses(server.id, addresses));
        setStatus('saved');
    }

    async function save(): Promise<void> {
        if (results && canSaveUnverified) {
            storeAddresses(results);
            return;
        }
        setStatus('checking');
        const [local, remote] = await Promise.all([
            resolveAddress(texts.local, server, config.timeouts),
            resolveAddress(texts.remote, server, config.timeouts),
        ]);
        const hasError = local.error !== null || remote.error !== null;
        if (!hasError && (local.url ?? remote.url) !== null) {
            storeAddresses({ local, remote });
            return;
        }
        setResults({
            local: hasError ? local : { url: null, error: t('settings.addresses.missing') },
            remote,
        });
        setStatus('editing');
    }

    function setText(type: AddressType, text: string): void {
        setTexts({ ...texts, [type]: text });
        setResults(null);
    }

    const hasChanges =
        status !== 'saved' && ADDRESS_TYPES.some(type => texts[type].trim() !== savedTexts[type]);
    return { texts, results, status, hasChanges, canSaveUnverified, setText, save };
}
