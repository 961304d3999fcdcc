/** User content outside the open database and its photo directory. */
export interface ResidualFiles {
  /** Deletes the copies that the recovery screen archived, and picked or exported files. */
  removeAll(): Promise<void>;
}
