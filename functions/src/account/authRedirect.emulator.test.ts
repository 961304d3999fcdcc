import { createEmulatorClient } from '../../../tests/support/emulatorClient';

function fetchRedirect(options) {
  const url = createEmulatorClient().backend.getFunctionUrl('authRedirect');
  return fetch(url, { redirect: 'manual', ...options });
}

async function getLocation(fields, userAgent = 'iPhone') {
  const response = await fetchRedirect({
    method: 'POST',
    headers: { 'user-agent': userAgent },
    body: new URLSearchParams(fields),
  });
  return response.headers.get('location');
}

test('forwards only the fields that the app reads', async () => {
  const location = await getLocation({ state: 's', id_token: 't', code: 'c', user: '{}' });

  expect(location).toBe('yonday://auth?state=s&id_token=t&code=c');
});

test("names the app's package on Android", async () => {
  const location = await getLocation({ state: 's' }, 'Linux; Android 15');

  expect(location).toBe('intent://auth?state=s#Intent;scheme=yonday;package=com.yonday.app;end');
});

test('encodes URL delimiters in a value', async () => {
  expect(await getLocation({ error: 'a#b;c&d' })).toBe('yonday://auth?error=a%23b%3Bc%26d');
});

test('refuses a GET request', async () => {
  expect((await fetchRedirect()).status).toBe(405);
});
