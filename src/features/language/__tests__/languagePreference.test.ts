import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { i18n } from '../../../i18n/i18n';
import type { Services } from '../../../services/types';
import { changeLanguage, restoreLanguage } from '../languagePreference';

function createGermanDevice(): Services {
  return createFakeServices({
    locale: { getLanguageTags: () => ['de-DE'], getTimeZone: () => 'Europe/Berlin' },
    layoutDirection: { isRightToLeft: () => false, setRightToLeft: jest.fn() },
  });
}

test("the first start uses the device's language", async () => {
  await restoreLanguage(createGermanDevice());

  expect(i18n.language).toBe('de');
});

test("a chosen language wins over the device's at the next start", async () => {
  const services = createGermanDevice();
  await changeLanguage(services, 'ja');

  await restoreLanguage(services);

  expect(i18n.language).toBe('ja');
});

test('Arabic switches the layout to right-to-left', async () => {
  const services = createGermanDevice();

  await changeLanguage(services, 'ar');

  expect(services.layoutDirection.setRightToLeft).toHaveBeenCalledWith(true);
});

test('a language that could not be stored does not reload the app', async () => {
  const services = createGermanDevice();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await changeLanguage(services, 'ar');

  expect(services.layoutDirection.setRightToLeft).not.toHaveBeenCalled();
});
