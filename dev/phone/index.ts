import Constants from 'expo-constants';

import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { registerApp } from '../../src/platform/registerApp';
import { createDevBilling } from '../account/createDevBilling';
import { testLoginAuth } from '../account/testLoginAuth';

const API_PORT = 3000;

// The dev API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

registerApp({
  ...createPhoneServices(),
  api: { baseUrl: `http://${hostname}:${API_PORT}` },
  auth: testLoginAuth,
  billing: createDevBilling(),
});
