import { getInitials } from './initials';

it.each([
    ['Josie Calder', 'JC'],
    ['maya', 'M'],
    ['Ludwig van der Berg', 'LB'],
    ['  élodie  "Lo" ', 'ÉL'],
    ['山田 太郎', '山太'],
    ['🎬', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});
