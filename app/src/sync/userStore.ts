import type {SyncRecords} from '@mmt/domain';
import {
  combineReducers,
  configureStore,
  type Reducer,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiClient} from '@/api/ApiClient';
import {plantApi} from '@/api/plantApi';
import {clockSlice} from '@/redux/clockSlice';
import {connectionSlice} from '@/redux/connectionSlice';
import {type Copy, copySlice} from '@/redux/copySlices';
import {draftsSlice} from '@/redux/draftsSlice';
import type {StorePersistor} from '@/redux/StorePersistor';
import {type HeldOrders, ordersSlice} from '@/redux/ordersSlice';
import {profileSlice} from '@/redux/profileSlice';
import {queueSlice} from '@/redux/queueSlice';
import {repliesSlice} from '@/redux/repliesSlice';

type StateOf<Slice extends {getInitialState(): unknown}> = ReturnType<Slice['getInitialState']>;

export interface StoreState {
  profile: StateOf<typeof profileSlice>;
  clock: StateOf<typeof clockSlice>;
  orders: HeldOrders;
  assets: Copy<SyncRecords['assets']>;
  parts: Copy<SyncRecords['parts']>;
  plans: Copy<SyncRecords['plans']>;
  users: Copy<SyncRecords['users']>;
  replies: StateOf<typeof repliesSlice>;
  queue: StateOf<typeof queueSlice>;
  drafts: StateOf<typeof draftsSlice>;
  connection: StateOf<typeof connectionSlice>;
  calls: ReturnType<typeof plantApi.reducer>;
}

export type UserStore = EnhancedStore<StoreState> & {
  dispatch: ThunkDispatch<StoreState, ApiClient, UnknownAction>;
};

/** Each person has a store of their own, so the next one on a shared phone sees none of it. */
export function createUserStore(client: ApiClient, storePersistor: StorePersistor): UserStore {
  const reducer: Reducer<StoreState> = combineReducers({
    profile: storePersistor.keep(profileSlice),
    clock: storePersistor.keep(clockSlice),
    orders: storePersistor.keep(ordersSlice),
    assets: storePersistor.keep(copySlice('assets')),
    parts: storePersistor.keep(copySlice('parts')),
    plans: storePersistor.keep(copySlice('plans')),
    users: storePersistor.keep(copySlice('users')),
    replies: storePersistor.keep(repliesSlice),
    queue: storePersistor.keep(queueSlice),
    drafts: storePersistor.keep(draftsSlice),
    connection: connectionSlice.reducer,
    calls: plantApi.reducer,
  });
  return configureStore({
    reducer,
    // The two development checks walk the whole state on every action.
    middleware: standard =>
      standard({
        thunk: {extraArgument: client},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(plantApi.middleware),
    devTools: false,
  });
}
