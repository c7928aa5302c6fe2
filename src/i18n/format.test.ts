import { formatBearing, formatDistance, formatLength, formatSpeed } from './formatQuantity';
import { formatDuration, formatTimer } from './formatTime';

it.each(
  [
    [formatDistance(1852, 'nm'), '1.00 nm'],
    [formatDistance(20_000, 'mi'), '12.4 mi'],
    [formatDistance(1_234_000, 'km'), '1,234 km'],
    [formatSpeed(5.14444, 'kn'), '10.0 kn'],
    [formatSpeed(null, 'mph'), '— mph'],
    [formatLength(40, 'ft'), '131 ft'],
    [formatBearing(359.7), '000° T'],
    [formatDuration(42), '42 s'],
    [formatDuration(52 * 60), '52 min'],
    [formatDuration(7500), '2 h 05 min'],
  ].map(([quantity, expectedText]) => ({ quantity, expectedText })),
)('formats $expectedText', ({ quantity, expectedText }) => {
  expect(quantity.text).toBe(expectedText);
});

it('formats a timer beyond 24 hours', () => {
  expect(formatTimer(26 * 3600 + 65)).toBe('26:01:05');
});
