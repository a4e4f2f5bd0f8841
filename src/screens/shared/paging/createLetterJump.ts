export interface JumpTarget {
    letter: string;
    index: number;
}

interface LetterJumpOptions {
    findLetterIndex(letter: string): Promise<number>;
    onFound(target: JumpTarget): void;
    onFailure(error: unknown): void;
}

/**
 * Returns the function that selects a letter. It runs one lookup at a time and reports only the
 * latest letter, so a pan across the index neither requests nor visits the letters between.
 */
export function createLetterJump({
    findLetterIndex,
    onFound,
    onFailure,
}: LetterJumpOptions): (letter: string) => Promise<void> {
    let latestLetter = '';
    let isPending = false;

    async function findLatestTarget(): Promise<JumpTarget> {
        const letter = latestLetter;
        const index = await findLetterIndex(letter);
        return letter === latestLetter ? { letter, index } : findLatestTarget();
    }

    return async letter => {
        latestLetter = letter;
        if (isPending) {
            return;
        }
        isPending = true;
        try {
            onFound(await findLatestTarget());
        } catch (error) {
            onFailure(error);
        } finally {
            isPending = false;
        }
    };
}
