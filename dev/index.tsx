import './mobile/browserPreview.css';

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './mobile/DevApp';
import { startDevServices } from './mobile/startDevServices';

const servicesPromise = startDevServices();

registerRootComponent(() => <DevApp servicesPromise={servicesPromise} />);
