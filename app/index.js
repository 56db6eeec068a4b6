import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {MaintenanceApp} from './src/MaintenanceApp';

AppRegistry.registerComponent(name, () => MaintenanceApp);
