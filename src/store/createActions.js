import * as categoryReducers from '../domain/reducers/categoryReducers';
import * as departureReducers from '../domain/reducers/departureReducers';
import * as documentReducers from '../domain/reducers/documentReducers';
import * as itemReducers from '../domain/reducers/itemReducers';
import * as listReducers from '../domain/reducers/listReducers';
import * as serviceReducers from '../domain/reducers/serviceReducers';
import * as settingsReducers from '../domain/reducers/settingsReducers';

const REDUCERS = {
  ...categoryReducers,
  ...departureReducers,
  ...documentReducers,
  ...itemReducers,
  ...listReducers,
  ...serviceReducers,
  ...settingsReducers,
};

/** Returns one action, `action(parameters)`, for each `reducer(data, parameters, context)`. */
export function createActions({ getState, setState }, createId) {
  function applyReducer(reducer, parameters) {
    const now = new Date();
    const context = { createId, now, timestamp: now.toISOString() };
    setState({ data: reducer(getState().data, parameters, context) });
  }

  return Object.fromEntries(
    Object.entries(REDUCERS).map(([name, reducer]) => [
      name,
      (parameters) => applyReducer(reducer, parameters),
    ]),
  );
}
