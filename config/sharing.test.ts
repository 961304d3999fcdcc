import { getLinkConfig } from './sharing';

test('associates the configured domain on both platforms', () => {
  const { ios, android } = getLinkConfig('https://yonday.example');
  expect(ios.associatedDomains).toEqual(['applinks:yonday.example']);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'yonday.example', pathPrefix: '/s/' }] },
  ]);
});

test('adds nothing without a domain', () => {
  expect(getLinkConfig('')).toEqual({ ios: {}, android: {} });
});

test('rejects a base URL with a path, where no association file can be served', () => {
  expect(() => getLinkConfig('https://yonday.example/share')).toThrow('must be an https origin');
});
