export * from './RichText'
export * from './RichTextField'
