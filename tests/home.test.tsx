import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

test('a counter has a spoken label', async () => {
  await renderApp({ events: [{}] });

  expect(screen.getByRole('button', { name: '12 days, 3 hours until Trip' })).toBeOnTheScreen();
});
