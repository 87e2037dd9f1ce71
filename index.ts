import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createPlatformServices } from '@/platform/createPlatformServices';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
