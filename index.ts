import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/src/app/App';
import { createDeviceServices } from '@/src/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
