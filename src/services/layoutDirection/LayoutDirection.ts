export interface LayoutDirection {
  /** Sets the direction of native gestures, transitions and text, which changes only at a start. */
  apply(isRightToLeft: boolean): 'applied' | 'needsRestart';
  restartApp(): Promise<void>;
}
