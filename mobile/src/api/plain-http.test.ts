import { parseInviteLink, parseServerAddress } from '@household-care/core/sync';
import { weatherAt } from './weather';

const mockGet = jest.fn(async () => ({ data: { precipitationMm: 6.5, maxTemperatureC: 24 } }));
jest.mock('axios', () => ({ create: () => ({ get: () => mockGet() }) }));

// These run on Expo's own URL, which unlike Node's leaves such names as they are.
it.each(['example\u2024org', 'example\ufe52org', '１３４７４４０７２'])(
  'refuses plain HTTP to %s, which only looks like a single name',
  (host) => {
    expect(() => parseInviteLink(`http://${host}/invites/abc`)).toThrow('serverNeedsHttps');
  },
);

it.each(['http://nas:4280', 'http://nas.lan:4280', 'http://192.168.1.20:4280', 'http://[fd00::1]:4280'])(
  'keeps plain HTTP to %s',
  (address) => expect(parseServerAddress(address)).toBe(address),
);

it('asks a weather source over plain HTTP only at home', async () => {
  await expect(weatherAt('http://weather.example/today?key=secret').today()).rejects.toThrow(
    'serverNeedsHttps',
  );
  expect(mockGet).not.toHaveBeenCalled();
  await expect(weatherAt('http://station.local/today').today()).resolves.toMatchObject({
    maxTemperatureC: 24,
  });
});
