import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { createServices } from './src/services/createServices';

const services = createServices(createNativeAdapters());

registerRootComponent(() => createElement(App, { services }));
