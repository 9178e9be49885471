import { FakeLocation } from '../fakes/FakeLocation';
import { getCamera, panMap } from '../support/mapSteps';
import { relaunchApp, renderApp } from '../support/renderApp';

it('reopens at the last camera and reads no location while the launch setting is off', async () => {
  const lastCamera = { lat: 48.8566, lng: 2.3522, zoom: 13 };
  const location = new FakeLocation();
  const { services } = await renderApp({ services: { location } });
  await panMap(lastCamera);

  await relaunchApp(services);

  expect(getCamera()).toEqual(lastCamera);
  expect(location.requestFix).not.toHaveBeenCalled();
});
