export * from './RichText'
export * from './RichTextField'
export * from './RichInput'
export * from './OwnWriting'
