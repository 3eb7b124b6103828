export interface History<State> {
  past: State[];
  present: State;
  /** The next state to redo is last. */
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>(history: History<State>, state: State): History<State> {
  return { past: [...history.past, history.present], present: state, future: [] };
}

export function undoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [...future, present] };
}

export function redoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const next = future.at(-1);
  if (next === undefined) return history;
  return { past: [...past, present], present: next, future: future.slice(0, -1) };
}

/** Updates every state without adding an undo step. */
export function mapStates<State>(
  { past, present, future }: History<State>,
  update: (state: State) => State,
): History<State> {
  return { past: past.map(update), present: update(present), future: future.map(update) };
}
