import { getGridLayout } from './gridLayout';

const PHONE = {
    itemType: 'movie',
    contentWidth: 338,
    isTablet: false,
    isLargeText: false,
} as const;

it('fits three posters on a phone', () => {
    expect(getGridLayout(PHONE)).toEqual({ columnCount: 3, cardWidth: 106 });
});

it('fits two covers on a phone', () => {
    expect(getGridLayout({ ...PHONE, itemType: 'album' })).toEqual({
        columnCount: 2,
        cardWidth: 164,
    });
});

it('has one column less with large text', () => {
    expect(getGridLayout({ ...PHONE, isLargeText: true }).columnCount).toBe(2);
});

it('has one column per 124 points on a tablet', () => {
    expect(getGridLayout({ ...PHONE, contentWidth: 1000, isTablet: true }).columnCount).toBe(8);
});
