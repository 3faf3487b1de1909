import { createContext, useMemo, useReducer } from 'react';

/**
 * iOS presents one modal per view controller and ignores a presentation that starts
 * while another modal is closing. A layer represents one presenter: the app's root
 * or an open modal. It presents the most recent request and waits for its dismissal
 * before it presents another.
 */
export const ModalLayerContext = createContext(null);

const INITIAL_STATE = { requestedIds: [], presentedId: null };

const reduceLayer = (state, { type, id }) => {
  const { requestedIds, presentedId } = state;
  switch (type) {
    case 'requested':
      return { requestedIds: [...requestedIds, id], presentedId: presentedId ?? id };
    case 'withdrawn':
      return { ...state, requestedIds: requestedIds.filter((requestedId) => requestedId !== id) };
    case 'hidden':
      return presentedId === id ? { ...state, presentedId: requestedIds.at(-1) ?? null } : state;
    default:
      throw new Error(`Unknown modal layer action type: ${type}`);
  }
};

/** `isOpen` is false while the modal that owns the layer is closing. */
export const useModalLayer = (isOpen) => {
  const [state, dispatch] = useReducer(reduceLayer, INITIAL_STATE);

  return useMemo(
    () => ({
      isOpen,
      presentedId: state.presentedId,
      latestRequestedId: state.requestedIds.at(-1),
      dispatch,
    }),
    [isOpen, state],
  );
};
