import {failToStart} from '@/settings';
import {announce, launchDemo} from './server/launchDemo';

announce(await launchDemo(process.env.PORT).catch(failToStart));
