/** A local calendar date as `YYYY-MM-DD`. These strings sort chronologically. */
export type CalendarDate = string;

/** A UTC instant in ISO 8601 format, as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

export interface Identified {
  id: number;
}

/** A row to save: inserted when `id` is absent, updated otherwise. */
export type Draft<Row extends Identified> = Omit<Row, 'id'> & { id?: number };
