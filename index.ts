import { createPhoneServices } from './src/platform/createPhoneServices';
import { registerApp } from './src/platform/registerApp';

registerApp(createPhoneServices());
