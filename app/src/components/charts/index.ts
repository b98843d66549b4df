export { ChartCard } from './ChartCard'
export type { Bar } from './chartStyle'
export { HeatGrid } from './HeatGrid'
