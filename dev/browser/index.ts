import './completeTextInputState';
import './preview.css';

import { registerRootComponent } from 'expo';

import { Preview } from './Preview';

registerRootComponent(Preview);
