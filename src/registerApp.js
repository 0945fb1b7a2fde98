import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createAppStore } from './store/createAppStore';

/** Starts the app on `adapters`. Runs once in every process, also in a headless one. */
export function registerApp(adapters) {
  const { store } = createAppStore(adapters);
  const { clock, idGenerator } = adapters;

  // Each root is required when the system first shows it, so that the lock-screen alert and a
  // background task never evaluate the navigator and the other screens.
  AppRegistry.registerComponent('OnTheDot', () => {
    const { App } = require('./App');
    return () => createElement(App, { store, clock, idGenerator });
  });
  AppRegistry.registerComponent('OnTheDotAlert', () => {
    const { AlertApp } = require('./AlertApp');
    return () => createElement(AlertApp, { store, clock });
  });
}
