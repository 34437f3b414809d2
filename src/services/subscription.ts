export type Unsubscribe = () => void;

/** Registers `listener` and returns the function that removes it. */
export type Subscribe = (listener: () => void) => Unsubscribe;
