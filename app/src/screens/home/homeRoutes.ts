import type {ModuleRoutes} from '@/components/plant/routing';
import {TodayScreen} from './TodayScreen';

declare global {
  interface SectionParams {
    Home: undefined;
  }
}

export const homeRoutes: ModuleRoutes = {
  sections: [{name: 'Home', path: '', title: 'Home', load: () => TodayScreen}],
};
