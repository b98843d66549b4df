export { GradebookScreen } from './GradebookScreen'
export { PaperMarksScreen } from './PaperMarksScreen'
export { TakeHomeScreen } from './TakeHomeScreen'
