import {
  combineReducers,
  configureStore,
  type Reducer,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Http} from '../api/Http';
import {plantApi} from '../api/plantApi';
import {assetsSlice} from '../redux/assetsSlice';
import {connectionSlice} from '../redux/connectionSlice';
import {directorySlice} from '../redux/directorySlice';
import {draftsSlice} from '../redux/draftsSlice';
import type {Keeper} from '../redux/Keeper';
import {ordersSlice} from '../redux/ordersSlice';
import {profileSlice} from '../redux/profileSlice';
import {queueSlice} from '../redux/queueSlice';

type StateOf<Slice extends {getInitialState(): unknown}> = ReturnType<Slice['getInitialState']>;

export interface PersonalState {
  profile: StateOf<typeof profileSlice>;
  orders: StateOf<typeof ordersSlice>;
  assets: StateOf<typeof assetsSlice>;
  directory: StateOf<typeof directorySlice>;
  queue: StateOf<typeof queueSlice>;
  drafts: StateOf<typeof draftsSlice>;
  connection: StateOf<typeof connectionSlice>;
  calls: ReturnType<typeof plantApi.reducer>;
}

export type PersonalStore = EnhancedStore<PersonalState> & {
  dispatch: ThunkDispatch<PersonalState, Http, UnknownAction>;
};

/** Each person has a store of their own, so the next one on a shared phone sees none of it. */
export function createPersonalStore(http: Http, keeper: Keeper): PersonalStore {
  const reducer: Reducer<PersonalState> = combineReducers({
    profile: keeper.keep(profileSlice),
    orders: keeper.keep(ordersSlice),
    assets: keeper.keep(assetsSlice),
    directory: keeper.keep(directorySlice),
    queue: keeper.keep(queueSlice),
    drafts: keeper.keep(draftsSlice),
    connection: connectionSlice.reducer,
    calls: plantApi.reducer,
  });
  return configureStore({
    reducer,
    // The two development checks walk the whole state on every action.
    middleware: standard =>
      standard({
        thunk: {extraArgument: http},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(plantApi.middleware),
    devTools: false,
  });
}
