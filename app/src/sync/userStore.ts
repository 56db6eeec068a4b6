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
import {assetsSlice} from '@/redux/assetsSlice';
import {connectionSlice} from '@/redux/connectionSlice';
import {directorySlice} from '@/redux/directorySlice';
import {draftsSlice} from '@/redux/draftsSlice';
import type {StorePersistor} from '@/redux/StorePersistor';
import {ordersSlice} from '@/redux/ordersSlice';
import {profileSlice} from '@/redux/profileSlice';
import {queueSlice} from '@/redux/queueSlice';
import {repliesSlice} from '@/redux/repliesSlice';

type StateOf<Slice extends {getInitialState(): unknown}> = ReturnType<Slice['getInitialState']>;

export interface StoreState {
  profile: StateOf<typeof profileSlice>;
  orders: StateOf<typeof ordersSlice>;
  assets: StateOf<typeof assetsSlice>;
  directory: StateOf<typeof directorySlice>;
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
    orders: storePersistor.keep(ordersSlice),
    assets: storePersistor.keep(assetsSlice),
    directory: storePersistor.keep(directorySlice),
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
