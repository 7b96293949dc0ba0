import 'intl-pluralrules';
import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import { App } from '@app/app';

registerRootComponent(App);
