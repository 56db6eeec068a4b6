// How a screen words whatever a hook has thrown.
export {type Failure, failureOf, failureText} from '@/api/ApiClient';
export {OFF_THE_ORDER} from '@/sync/changeWords';
