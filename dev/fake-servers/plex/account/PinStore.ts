import { randomInt } from 'node:crypto';
import type { TestLogin } from '../../../testLogins';

const SHORT_CODE = { alphabet: 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789', length: 4, lifetimeMs: 900_000 };
const STRONG_CODE = {
    alphabet: 'abcdefghijklmnopqrstuvwxyz0123456789',
    length: 25,
    lifetimeMs: 1_800_000,
};

export interface Pin {
    id: number;
    code: string;
    /** A strong PIN is for the browser sign-in, and a short one for the link page. */
    isStrong: boolean;
    clientId: string;
    /** Epoch milliseconds. */
    expiresAt: number;
    approvedBy: TestLogin | null;
}

export class PinStore {
    private readonly pins: Pin[] = [];

    createPin(clientId: string, isStrong: boolean): Pin {
        const { alphabet, length, lifetimeMs } = isStrong ? STRONG_CODE : SHORT_CODE;
        const code = Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
        const id = this.pins.length + 1;
        const pin = {
            id,
            code,
            isStrong,
            clientId,
            expiresAt: Date.now() + lifetimeMs,
            approvedBy: null,
        };
        this.pins.push(pin);
        return pin;
    }

    /** The newest PIN that matches and has not expired. */
    findPin(isMatch: (pin: Pin) => boolean): Pin | undefined {
        return this.pins.findLast(pin => pin.expiresAt > Date.now() && isMatch(pin));
    }
}
