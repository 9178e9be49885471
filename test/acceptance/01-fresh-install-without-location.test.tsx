import { pressButton, queryPin } from '../support/interactions';
import { fillField, tapMap } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';

it('adds a brightest-green pin, and asks for location only once the location button is tapped', async () => {
  const { services } = await renderApp();

  await tapMap();
  await fillField('Name', 'Café Lune');
  await pressButton('Save');

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#2BFF66' });
  expect(services.location.requestFix).not.toHaveBeenCalled();

  await pressButton('Go to my location');

  expect(services.location.requestFix).toHaveBeenCalledTimes(1);
});
