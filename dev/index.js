// NativeWind's browser runtime reads its settings from this style sheet when it loads.
import '../global.css';
import { registerApp } from '../src/registerApp';
import { createPreviewDevice } from './preview/createPreviewDevice';
import { mountPreview } from './preview/mountPreview';
import { reportMissingMessages } from './reportMissingMessages';

reportMissingMessages();

createPreviewDevice().then(device => {
  registerApp(device.adapters);
  mountPreview(device);
  // For the browser console and the screenshot scripts.
  window.preview = device;
}, window.showStartError);
