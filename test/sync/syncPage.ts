import type { AppDriver } from '../browser/AppDriver';

export const field = (app: AppDriver, name: 'Key' | 'Server address') =>
  app.control('textbox', name);

/** On the Sync page of a build that suggests no server. */
export async function turnOn(app: AppDriver, address: string) {
  await app.button('Turn on sync').click();
  await field(app, 'Server address').fill(address);
  await field(app, 'Server address').press('Enter');
}

export async function readKey(app: AppDriver) {
  await app.button('Show key').click();
  return app.text(/^(\w{4}\s){6}\w{4}$/).innerText();
}

/** In the open form. */
export async function join(app: AppDriver, address: string, key: string) {
  await field(app, 'Server address').fill(address);
  await field(app, 'Key').fill(key);
  await field(app, 'Key').press('Enter');
}
