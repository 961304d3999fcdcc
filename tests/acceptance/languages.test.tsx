import { screen } from '@testing-library/react-native';

import arabic from '../../src/i18n/locales/ar.json';
import hebrew from '../../src/i18n/locales/he.json';
import { advanceTime, applyChange, press, renderApp, typeText } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

function renderInLanguage(languageTag, events = []) {
  const services = createTestServices();
  services.device.overrides.setState({ languageTags: [languageTag] });
  return renderApp({ services, events });
}

test('acceptance check 12: Arabic is right-to-left, and an untranslated string is in English', async () => {
  const { create } = arabic.home;
  delete arabic.home.create;

  await renderInLanguage('ar-EG');

  arabic.home.create = create;
  expect(screen.getByText(arabic.home.empty.noEvents.title)).toBeOnTheScreen();
  expect(screen.getByTestId('root')).toHaveStyle({ direction: 'rtl' });
  expect(screen.getByText('Create an event')).toBeOnTheScreen();
});

test('clock digits keep their order in Hebrew', async () => {
  await renderInLanguage('he-IL', [{ targetAt: '2027-01-10T14:07:45.000Z' }]);

  const clock = screen.getByTestId('counter-time');

  expect(clock).toHaveStyle({ direction: 'ltr' });
  expect(clock).toHaveTextContent('00:07:45');
});

test('a language of the other direction offers a restart', async () => {
  const app = await renderApp();
  const restartApp = jest.spyOn(app.services.layoutDirection, 'restartApp');
  await app.navigate('Settings');
  await press(/^Language, /);

  await press('עברית');
  await press(hebrew.language.restart);

  expect(restartApp).toHaveBeenCalledTimes(1);
});

test('the restart is not offered while a draft is open', async () => {
  const app = await renderApp();
  await press('Create an event');
  await typeText('Title', 'Concert');

  await applyChange(() => app.stores.settings.getState().update({ language: 'he' }));
  await advanceTime(1000);

  expect(screen.queryByText(hebrew.language.restartTitle)).toBeNull();
  expect(screen.getByDisplayValue('Concert')).toBeOnTheScreen();
});
