export type AnalyticsTables = object
