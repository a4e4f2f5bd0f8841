import { COLORS, GLOW_OPACITY, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

/** Text colors, and the layers behind them from the bottom up. */
type Combination = [textColors: ColorName[], layers: ColorName[]];

const BODY_COLORS: ColorName[] = ['textPrimary', 'textSecondary'];
const ALL_TEXT_COLORS: ColorName[] = [...BODY_COLORS, 'accent', 'danger', 'warning', 'success'];

const ON_SURFACES: Combination[] = [
    [ALL_TEXT_COLORS, ['background']],
    [ALL_TEXT_COLORS, ['background', 'surface']],
    [ALL_TEXT_COLORS, ['surfaceElevated']],
    [ALL_TEXT_COLORS, ['surfaceElevated', 'surface']],
    [[...BODY_COLORS, 'accent', 'warning'], ['accentSubtle']],
    [[...BODY_COLORS, 'accent', 'danger'], ['dangerSubtle']],
    [['onAccent'], ['accent']],
];

const ON_GLOW: Combination[] = [
    [BODY_COLORS, []],
    [[...BODY_COLORS, 'accent'], ['surfaceOnArtwork']],
];

const ON_ARTWORK: Combination[] = [
    [[...BODY_COLORS, 'accent'], ['barBackground']],
    [BODY_COLORS, ['miniPlayerBackground']],
];

function blendChannels(base: number[], top: number[], alpha: number): number[] {
    return base.map((channel, index) => channel * (1 - alpha) + top[index]! * alpha);
}

/** `color` is "#RRGGBB" or "rgba(r, g, b, a)". */
function paintColor(base: number[], color: string): number[] {
    const channels = color.startsWith('#')
        ? color.match(/\w\w/g)!.map(digits => parseInt(digits, 16))
        : color.match(/[\d.]+/g)!.map(Number);
    return blendChannels(base, channels, channels[3] ?? 1);
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels: number[]): number {
    const [red, green, blue] = channels
        .map(channel => channel / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(first: number[], second: number[]): number {
    const luminances = [first, second].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('in the %s theme', scheme => {
    const colors = COLORS[scheme];
    const background = paintColor(BLACK, colors.background);

    function findLowContrasts(base: number[], combinations: Combination[]): string[] {
        return combinations.flatMap(([textColors, layers]) => {
            const backdrop = layers.map(layer => colors[layer]).reduce(paintColor, base);
            return textColors.flatMap(name => {
                const contrast = getContrast(paintColor(backdrop, colors[name]), backdrop);
                return contrast < MIN_TEXT_CONTRAST ? `${name} on [${layers}]: ${contrast}` : [];
            });
        });
    }

    it('text is legible on every surface', () => {
        expect(findLowContrasts(background, ON_SURFACES)).toEqual([]);
    });

    describe.each([
        ['black', BLACK],
        ['white', WHITE],
    ])('with %s artwork', (_name, artwork) => {
        it('text is legible on the glow', () => {
            const glow = blendChannels(background, artwork, GLOW_OPACITY);

            expect(findLowContrasts(glow, ON_GLOW)).toEqual([]);
        });

        it('text is legible on the translucent bars', () => {
            expect(findLowContrasts(artwork, ON_ARTWORK)).toEqual([]);
        });
    });
});
