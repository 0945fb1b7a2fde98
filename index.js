import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { registerApp } from './src/registerApp';

registerApp(createDeviceAdapters());
